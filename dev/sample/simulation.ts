// Drives events through the real commands, for the sample club, the tests and the benchmark.
import { millisecondsInMinute } from 'date-fns/constants';

import { createRandom, getAt, judgeScore, listWinningScores, MATCH_FORMATS } from '../../src/rules';
import type {
  CommandContext,
  MatchFormat,
  Outcome,
  Random,
  Score,
  SetScore,
  Timestamp,
} from '../../src/rules';

/** A reproducible context, whose `now` the caller advances. */
export function createSimulationContext(now: Timestamp, seed = 1): CommandContext {
  let idCount = 0;
  return { now, random: createRandom(seed), createId: () => `id-${seed}-${++idCount}` };
}

export function advanceMinutes(context: CommandContext, minutes: number): void {
  context.now += minutes * millisecondsInMinute;
}

/** Runs `command`, confirms any warning, and returns the next event. Throws if it is refused. */
export function applyCommand<State, Input>(
  event: State,
  command: (event: NoInfer<State>, input: Input, context: CommandContext) => Outcome<unknown>,
  input: Input,
  context: CommandContext,
): State {
  const outcome = command(event, input, context);
  if (!outcome.ok)
    throw new Error(`${command.name} was refused with code "${outcome.code}": ${outcome.message}`);
  return outcome.event as State;
}

export function pickRandom<Item>(items: Item[], random: Random): Item {
  return getAt(items, Math.floor(random() * items.length));
}

/** A legal, completed score that either side may win. */
export function createRandomScore(format: MatchFormat, random: Random): Score {
  const sets: SetScore[] = [];
  for (;;) {
    const verdict = judgeScore(format, sets);
    if (verdict.kind === 'won') return { status: 'done', winner: verdict.winner, sets };
    const rule =
      MATCH_FORMATS[format].setRules[sets.length] ?? getAt(MATCH_FORMATS.one_set.setRules, 0);
    const { a, b } = pickRandom(listWinningScores(rule), random);
    sets.push(random() < 0.5 ? { a, b } : { a: b, b: a });
  }
}
