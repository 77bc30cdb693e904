// Matches pasted names to the players who are already on the roster.
import { sortBy } from 'es-toolkit';

import { toSearchKey } from '../common';
import type { Player } from '../model';
import type { PastedPlayer } from './rosterReading';

export interface RosterMatch {
  pasted: PastedPlayer;
  /** The roster's players from whom the organiser may choose. Empty if the match is certain. */
  candidates: Player[];
  /** Who the pasted name is taken to be. Absent while the organiser has to choose. */
  identity?: Player | 'new';
  /** The name occurs earlier in the list, and the roster has no further player with it. */
  isDuplicate: boolean;
}

interface IndexedPlayer {
  player: Player;
  words: string[];
}

/** Matches whole names ignoring case, accents and emoji, then short forms: "Ann" or "Ann R". */
export function matchRoster(pastedPlayers: PastedPlayer[], roster: Player[]): RosterMatch[] {
  const indexedRoster = sortBy(roster, ['archived']).map((player) => ({
    player,
    words: splitWords(player.name),
  }));
  const rosterByName = groupToMap(indexedRoster, ({ words }) => words.join(' '));
  const pastedNames = pastedPlayers.map((pasted) => ({
    pasted,
    key: splitWords(pasted.name).join(' '),
  }));
  const pastedByName = groupToMap(pastedNames, ({ key }) => key);
  const unlistedByFirstName = groupToMap(
    indexedRoster.filter(
      ({ player, words }) => !player.archived && !pastedByName.has(words.join(' ')),
    ),
    ({ words }) => words[0] ?? '',
  );
  const occurrenceCounts = new Map<string, number>();
  const suggestedPlayers = new Set<Player>();

  return pastedNames.map(({ pasted, key }): RosterMatch => {
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);

    const namesakes = (rosterByName.get(key) ?? []).map(({ player }) => player);
    const namesake = namesakes[occurrenceIndex];
    if (namesake) {
      const activeCount = namesakes.filter((player) => !player.archived).length;
      const isAmbiguous =
        activeCount > (pastedByName.get(key)?.length ?? 0) ||
        !hasCompatibleGender(pasted, namesake);
      return isAmbiguous
        ? { pasted, candidates: namesakes, isDuplicate: false }
        : {
            pasted,
            candidates: namesakes.length > 1 ? namesakes : [],
            identity: namesake,
            isDuplicate: false,
          };
    }

    const words = key.split(' ');
    const candidates = (unlistedByFirstName.get(words[0] ?? '') ?? [])
      .filter(
        (indexed) => isShortForm(words, indexed) && hasCompatibleGender(pasted, indexed.player),
      )
      .map(({ player }) => player);
    if (candidates.length > 1) return { pasted, candidates, isDuplicate: false };

    const suggestion = candidates.find((player) => !suggestedPlayers.has(player));
    if (suggestion) suggestedPlayers.add(suggestion);
    return { pasted, candidates, identity: suggestion ?? 'new', isDuplicate: occurrenceIndex > 0 };
  });
}

/** Groups into a Map, because a name such as "constructor" is not safe as an object key. */
function groupToMap<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

function splitWords(name: string): string[] {
  return toSearchKey(name).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [name];
}

/** Whether each word after the first is one of the player's later names, or its first two letters. */
function isShortForm([, ...shortWords]: string[], { words }: IndexedPlayer): boolean {
  return shortWords.every((shortWord) =>
    words.some(
      (word, index) =>
        index > 0 &&
        (word === shortWord || (/^\p{L}{1,2}$/u.test(shortWord) && word.startsWith(shortWord))),
    ),
  );
}

function hasCompatibleGender(pasted: PastedPlayer, player: Player): boolean {
  return pasted.gender === undefined || player.gender === 'x' || pasted.gender === player.gender;
}
