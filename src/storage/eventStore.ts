import { isEqual, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { AUTOMATIC_ACTION, createRefusal, refreshEvent } from '../rules';
import type { Change, ClubEvent, Command, CommandContext, Refusal, Warning } from '../rules';
import { loadLastAction, reverseLastAction, type LoggedAction } from './actionLog';
import type { Database, DatabaseTask, SqlConnection } from './database';
import { deleteEventRows, loadEvent } from './eventRepository';
import { loadLeague } from './leagueRepository';
import { saveChange } from './saveChange';
import { createTaskQueue } from './taskQueue';

export interface LoadedEvent {
  event: ClubEvent;
  /** The organiser's last action, which Undo names. */
  lastAction?: LoggedAction;
}

/** A command with an unconfirmed warning saves nothing. */
export type CommandResult =
  { ok: true; notice?: string } | Refusal | { ok: false; warning: Warning };

const EVENT_NOT_FOUND = createRefusal('event_not_found', 'This event has been deleted.');
const EVENT_LOCKED = createRefusal(
  'event_locked',
  'This event was closed more than 48 hours ago, so it is locked and cannot be changed.',
);

/**
 * The write path for events. Operations run one at a time, so none acts on stale state, and `state`
 * changes only after a commit. An operation rejects if storage fails.
 */
export class EventStore {
  /** The events that have been opened, by id. */
  readonly state = createStore<Record<string, LoadedEvent>>(() => ({}));

  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly database: Database,
    private readonly createContext: () => CommandContext,
  ) {}

  /** Loads the event if necessary and applies whatever has fallen due. */
  openEvent(eventId: string): Promise<LoadedEvent | undefined> {
    return this.enqueueTask(() => this.getCurrentEvent(eventId));
  }

  /** Idempotent: does nothing if an event with `event.id` exists. */
  createEvent(event: ClubEvent): Promise<void> {
    return this.enqueueTask(async () => {
      if (await this.getCurrentEvent(event.id)) return;
      const action = { type: 'create', description: 'Created the event' };
      await this.commitChange(undefined, { ok: true, event, action });
    });
  }

  /** Runs `command`. If it raises a warning, it is saved only when that equals `confirmedWarning`. */
  runCommand<State extends ClubEvent, Input>(
    eventId: string,
    command: Command<State, Input>,
    input: Input,
    confirmedWarning?: Warning,
  ): Promise<CommandResult> {
    return this.editEvent(eventId, async (current) => {
      const outcome = command(current.event as State, input, this.createContext());
      if (!outcome.ok) return outcome;
      const { warning, notice } = outcome;
      if (warning && !isEqual(warning, confirmedWarning)) return { ok: false, warning };
      await this.commitChange(current, outcome);
      return { ok: true, notice };
    });
  }

  undoLastAction(eventId: string): Promise<CommandResult> {
    return this.editEvent(eventId, async ({ lastAction }) => {
      if (!lastAction?.reversePatch) {
        return createRefusal('irreversible', 'The last action cannot be undone.');
      }
      const loaded = await this.database.write(async (connection) => {
        await reverseLastAction(connection, eventId);
        return loadEventWithAction(connection, eventId);
      });
      this.publishEvent(eventId, loaded);
      await this.getCurrentEvent(eventId);
      return { ok: true, notice: `Undone: ${lastAction.description}` };
    });
  }

  deleteEvent(eventId: string): Promise<void> {
    return this.enqueueTask(async () => {
      await this.database.write((connection) => deleteEventRows(connection, eventId));
      this.publishEvent(eventId, undefined);
    });
  }

  /** Runs a write that bypasses commands, such as a roster edit, then reloads the opened events. */
  writeAndReload(task: DatabaseTask<void>): Promise<void> {
    return this.enqueueTask(async () => {
      const reloadedEvents: Record<string, LoadedEvent> = {};
      await this.database.write(async (connection) => {
        await task(connection);
        for (const eventId of Object.keys(this.state.getState())) {
          const loaded = await loadEventWithAction(connection, eventId);
          if (loaded) reloadedEvents[eventId] = loaded;
        }
      });
      this.state.setState(reloadedEvents, true);
    });
  }

  private editEvent(
    eventId: string,
    applyEdit: (current: LoadedEvent) => Promise<CommandResult>,
  ): Promise<CommandResult> {
    return this.enqueueTask(async () => {
      const current = await this.getCurrentEvent(eventId);
      if (!current) return EVENT_NOT_FOUND;
      return current.event.status === 'locked' ? EVENT_LOCKED : applyEdit(current);
    });
  }

  private async getCurrentEvent(eventId: string): Promise<LoadedEvent | undefined> {
    let loaded = this.state.getState()[eventId];
    if (!loaded) {
      loaded = await this.database.read((connection) => loadEventWithAction(connection, eventId));
      if (!loaded) return undefined;
      this.publishEvent(eventId, loaded);
    }
    const dueChange = refreshEvent(loaded.event, this.createContext());
    if (dueChange) await this.commitChange(loaded, dueChange);
    return this.state.getState()[eventId];
  }

  private async commitChange(
    previous: LoadedEvent | undefined,
    change: Change<ClubEvent>,
  ): Promise<void> {
    const { now } = this.createContext();
    const loggedAction = await saveChange(this.database, previous?.event, change, now);
    const isNewAction = loggedAction && change.action.type !== AUTOMATIC_ACTION.type;
    const lastAction = isNewAction ? loggedAction : previous?.lastAction;
    const { event } = change;
    this.publishEvent(event.id, { event, lastAction });

    // Reloading releases a league's locked periods, so that later commands do not diff them.
    if (event.kind === 'league' && event.periods.some((period) => period.status === 'locked')) {
      const league = await this.database.read((connection) => loadLeague(connection, event));
      this.publishEvent(event.id, { event: league, lastAction });
    }
  }

  private publishEvent(eventId: string, loaded: LoadedEvent | undefined): void {
    this.state.setState(
      (events) => (loaded ? { ...events, [eventId]: loaded } : omit(events, [eventId])),
      true,
    );
  }
}

async function loadEventWithAction(
  connection: SqlConnection,
  eventId: string,
): Promise<LoadedEvent | undefined> {
  const event = await loadEvent(connection, eventId);
  return event && { event, lastAction: await loadLastAction(connection, eventId) };
}
