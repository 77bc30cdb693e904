import type { Timestamp } from './time';

/** Returns a number in [0, 1). */
export type Random = () => number;

/** The impure inputs of a command. */
export interface CommandContext {
  now: Timestamp;
  random: Random;
  createId: () => string;
}

/** What the action log records about a change. */
export interface Action {
  type: string;
  /** Shown beside Undo, in the past tense: "Withdrew Ann Reid". */
  description: string;
  /** Undo stops here. A change to a recorded result is irreversible without this flag. */
  irreversible?: boolean;
}

/** A question that the organiser must confirm before a change is saved. */
export interface Warning {
  title: string;
  message: string;
  details?: string[];
  confirmLabel: string;
  /** Confirming deletes data. */
  destructive?: boolean;
}

export interface Change<State> {
  ok: true;
  event: State;
  action: Action;
  warning?: Warning;
  /** Shown as a toast after the change is saved. */
  notice?: string;
}

export interface Refusal {
  ok: false;
  code: string;
  /** Names the cause in the organiser's words. */
  message: string;
}

export type Outcome<State> = Change<State> | Refusal;

/** A pure function from an event and an input to the next event. It never mutates its arguments. */
export type Command<State, Input> = (
  event: State,
  input: Input,
  context: CommandContext,
) => Outcome<State>;

export function createRefusal(code: string, message: string): Refusal {
  return { ok: false, code, message };
}
