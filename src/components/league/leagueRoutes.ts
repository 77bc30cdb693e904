import { router } from 'expo-router';

import type { Box, League, Period } from '../../rules';

export function openReview(league: League): void {
  router.navigate({ pathname: '/leagues/[eventId]/review', params: { eventId: league.id } });
}

export function openBox(league: League, box: Box): void {
  router.navigate({
    pathname: '/leagues/[eventId]/boxes/[boxId]',
    params: { eventId: league.id, periodId: box.periodId, boxId: box.id },
  });
}

/** `period` is one that the entry took part in, which is how a past leaver is found. */
export function openMember(league: League, period: Period, entryId: string): void {
  router.navigate({
    pathname: '/leagues/[eventId]/members/[entryId]',
    params: { eventId: league.id, periodId: period.id, entryId },
  });
}
