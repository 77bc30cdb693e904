import type { Warning } from '../model';

export function createClearWarning(pairing: string): Warning {
  return {
    title: 'Clear this result?',
    message: `The score of ${pairing} will be deleted, and the match will be waiting to be played.`,
    confirmLabel: 'Clear result',
    destructive: true,
  };
}
