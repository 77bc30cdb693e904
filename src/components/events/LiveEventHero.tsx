import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useEvent } from '../../hooks/useEvent';
import { describeDayProgress, getDayProgress, type EventSummary } from '../../rules';
import { Hero, Touchable } from '../kit';
import { LeagueHero } from '../league/LeagueHero';

export function LiveEventHero({ summary }: { summary: EventSummary }): ReactElement {
  const query = useEvent(summary.id);
  const event = query.status === 'loaded' ? query.event : undefined;
  const progress = event && event.kind !== 'league' ? getDayProgress(event) : undefined;
  return (
    <Touchable onPress={() => router.navigate(`/events/${summary.id}`)}>
      {event?.kind === 'league' ? (
        <LeagueHero league={event} />
      ) : (
        <Hero
          label="Live now"
          title={summary.name}
          icon="chevron-forward"
          description={progress ? describeDayProgress(progress) : ' '}
          progress={progress?.fraction ?? 0}
        />
      )}
    </Touchable>
  );
}
