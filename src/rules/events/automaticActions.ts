import type { Action } from '../model';

/** A change that the passing of time caused. Undo reverses it with the action before it. */
export const AUTOMATIC_ACTION: Action = { type: 'automatic', description: 'Started due matches' };

/** Irreversible, so that neither Undo nor a clock set back can unlock anything. */
export const LOCK_ACTION: Action = {
  type: 'lock',
  description: 'Locked the results after 48 hours',
  irreversible: true,
};
