import type { Club } from '../../src/storage/club';
import { createSampleLeagues } from './leagues';
import { createSamplePlayers } from './players';
import { createSampleSocials } from './socials';
import { createSampleTournaments } from './tournaments';

const PLAYER_COUNT = 60;

/** Adds the sample club, unless it is already there. */
export async function loadSampleClub(club: Club): Promise<void> {
  const players = createSamplePlayers(PLAYER_COUNT);
  if (await club.roster.isPlayerUsed('player-1')) return;

  const { now } = club.createContext();
  const events = [
    ...createSampleTournaments(players, now),
    ...createSampleSocials(players, now),
    ...createSampleLeagues(players, now),
  ];
  await club.roster.savePlayers(players);
  for (const event of events) await club.events.createEvent(event);
}
