import type { ReactElement } from 'react';

import { getEntryName, getLatestPeriod, type League } from '../../../rules';
import { Loading, navigateBack, Page, Screen } from '../../kit';
import { usePeriodView } from '../usePeriodView';
import { MemberActions } from './MemberActions';
import { MemberFixtures } from './MemberFixtures';
import { describeUnranked, listRankedMembers } from './memberItems';
import { MemberPath } from './MemberPath';

interface MemberScreenProps {
  league: League;
  /** A period that the entry took part in. */
  periodId: string;
  entryId: string;
}

/** A player or pair: current fixtures, their path through the boxes, and changes to their place. */
export function MemberScreen({ league, periodId, entryId }: MemberScreenProps): ReactElement {
  const view = usePeriodView(league, periodId);
  const entry = view?.league.entries[entryId];
  if (!view || !entry) {
    return (
      <Screen title={league.name} onBack={navigateBack}>
        {!view && <Loading />}
      </Screen>
    );
  }

  const member = listRankedMembers(league).find(({ id }) => id === entryId);
  const hasStarted = league.status !== 'draft';
  return (
    <Screen
      title={getEntryName(view.league, entryId)}
      subtitle={`${member?.description ?? describeUnranked(league, entryId)} · ${league.name}`}
      onBack={navigateBack}
    >
      <Page>
        {hasStarted && member && (
          <MemberFixtures league={league} period={getLatestPeriod(league)} entryId={entryId} />
        )}
        {league.finishedAt === undefined && !entry.withdrawn && (
          <MemberActions league={league} entryId={entryId} />
        )}
        {hasStarted && <MemberPath league={league} playerIds={entry.playerIds} />}
      </Page>
    </Screen>
  );
}
