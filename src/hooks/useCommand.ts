import { useClub } from '../contexts/ClubContext';
import { useConfirmation } from '../contexts/ConfirmContext';
import { useServices } from '../contexts/ServicesContext';
import { useToasts } from '../contexts/ToastContext';
import { createRefusal, type ClubEvent, type Command, type Warning } from '../rules';
import type { CommandResult } from '../storage/eventStore';
import { SAVE_FAILED_MESSAGE } from './useSave';

/** Resolves to whether the change was saved. Never rejects. */
export type RunCommand<State> = <Input>(
  command: Command<State, Input>,
  input: Input,
) => Promise<boolean>;

type Operation = (confirmedWarning?: Warning) => Promise<CommandResult>;

/** Runs commands on `event`. Warnings are confirmed in a dialog, and refusals show as toasts. */
export function useCommand<State extends ClubEvent>({ id }: State): RunCommand<State> {
  const { events } = useClub();
  const runOperation = useOperation();
  return (command, input) =>
    runOperation((confirmedWarning) => events.runCommand(id, command, input, confirmedWarning));
}

export function useUndo(eventId: string): () => Promise<boolean> {
  const { events } = useClub();
  const runOperation = useOperation();
  return () => runOperation(() => events.undoLastAction(eventId));
}

function useOperation(): (operation: Operation) => Promise<boolean> {
  const { triggerHaptic } = useServices();
  const { showMessage, showError } = useToasts();
  const requestConfirmation = useConfirmation();

  return async (operation) => {
    let result = await operation().catch(createStorageRefusal);
    while ('warning' in result) {
      if (!(await requestConfirmation(result.warning))) return false;
      result = await operation(result.warning).catch(createStorageRefusal);
    }
    if (!result.ok) {
      showError(result.message);
      return false;
    }
    triggerHaptic();
    if (result.notice) showMessage(result.notice);
    return true;
  };
}

function createStorageRefusal(): CommandResult {
  return createRefusal('storage_failed', SAVE_FAILED_MESSAGE);
}
