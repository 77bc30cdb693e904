import { useState, type ReactElement, type ReactNode } from 'react';

import { useOpenSheet } from '../../contexts/SheetContext';
import {
  getLatestPeriod,
  getPeriodId,
  getPeriodName,
  SPORT_LABELS,
  STATUS_LABELS,
  STRUCTURE_LABELS,
  type League,
} from '../../rules';
import {
  Button,
  IconButton,
  Loading,
  navigateBack,
  Screen,
  Sheet,
  TabStrip,
  toOptions,
} from '../kit';
import { BoxesTab } from './boxes/BoxesTab';
import { FindFixtureSheet } from './boxes/FindFixtureSheet';
import { LeagueActionsTab } from './LeagueActionsTab';
import { openReview } from './leagueRoutes';
import { MembersTab } from './members/MembersTab';
import { MovesTab } from './MovesTab';
import { PeriodLockBanner } from './PeriodLockBanner';
import { PeriodPicker } from './PeriodPicker';
import { PeriodShareSection } from './PeriodShareSection';
import { usePeriodView, type PeriodView } from './usePeriodView';

const TAB_LABELS = { boxes: 'Boxes', moves: 'Moves', players: 'Players', actions: 'Actions' };

export function LeagueScreen({ league }: { league: League }): ReactElement {
  // The key returns the screen to the latest period's boxes after a changeover or its undo.
  return <LeagueTabs key={getLatestPeriod(league).id} league={league} />;
}

function LeagueTabs({ league }: { league: League }): ReactElement {
  const openSheet = useOpenSheet();
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('boxes');
  const [periodIndex, setPeriodIndex] = useState(getLatestPeriod(league).index);
  const view = usePeriodView(league, getPeriodId(periodIndex));
  const isPeriodTab = tab === 'boxes' || tab === 'moves';

  function openShareSheet(sharedView: PeriodView): void {
    openSheet(
      <Sheet title={getPeriodName(periodIndex)}>
        <PeriodShareSection {...sharedView} />
      </Sheet>,
    );
  }

  function renderMainAction(): ReactNode {
    if (league.status === 'draft') {
      return <Button label="Review and start" icon="play" onPress={() => openReview(league)} />;
    }
    if (tab !== 'boxes' || view?.period.status !== 'active') return null;
    return (
      <Button
        label="Enter a score"
        icon="create-outline"
        onPress={() => openSheet(<FindFixtureSheet {...view} />)}
      />
    );
  }

  function renderTab(): ReactElement {
    if (tab === 'players') return <MembersTab league={league} />;
    if (tab === 'actions') return <LeagueActionsTab league={league} />;
    if (!view) return <Loading />;
    return tab === 'boxes' ? (
      <BoxesTab key={periodIndex} {...view} />
    ) : (
      <MovesTab key={periodIndex} {...view} />
    );
  }

  return (
    <Screen
      title={league.name}
      subtitle={`${STATUS_LABELS[league.status]} · ${SPORT_LABELS[league.sport]} · ${STRUCTURE_LABELS[league.config.structure]}`}
      onBack={navigateBack}
      actions={
        isPeriodTab &&
        view && (
          <IconButton
            icon="share-outline"
            label="Share this period"
            color="onChrome"
            onPress={() => openShareSheet(view)}
          />
        )
      }
      headerAccessory={
        <TabStrip
          variant="header"
          label="League sections"
          tabs={toOptions(TAB_LABELS)}
          value={tab}
          onChange={setTab}
        />
      }
      footer={renderMainAction()}
    >
      {isPeriodTab && (
        <PeriodPicker league={league} periodIndex={periodIndex} onChange={setPeriodIndex} />
      )}
      {isPeriodTab && view && <PeriodLockBanner {...view} />}
      {renderTab()}
    </Screen>
  );
}
