import { getAt, getEntryPlayers, type League } from '../../../rules';

/** An entry's name on exactly two lines: a pair's two names, or a first name over a surname. */
export function getNameLines(league: League, entryId: string): string[] {
  const names = getEntryPlayers(league, entryId).map((player) => player.name);
  if (names.length === 2) return names;
  const words = getAt(names, 0).split(' ');
  return [getAt(words, 0), words.slice(1).join(' ') || ' '];
}

/** "AR" for Ann Reid, or "A/B" for Ann Reid and Bea Shah. */
export function getInitials(league: League, entryId: string): string {
  return getNameLines(league, entryId)
    .map((line) => Array.from(line)[0])
    .join(league.config.discipline === 'doubles' ? '/' : '')
    .trim();
}
