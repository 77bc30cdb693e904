import { useServices } from '../contexts/ServicesContext';
import { useToasts } from '../contexts/ToastContext';

export const SAVE_FAILED_MESSAGE =
  'Could not save to this phone’s storage. Nothing was changed. Check there is free space and try again.';

/** Returns a function that runs a write, toasts a storage failure and resolves to its success. */
export function useSave(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { triggerHaptic } = useServices();
  const { showError } = useToasts();

  return async (write) => {
    try {
      await write();
    } catch {
      showError(SAVE_FAILED_MESSAGE);
      return false;
    }
    triggerHaptic();
    return true;
  };
}
