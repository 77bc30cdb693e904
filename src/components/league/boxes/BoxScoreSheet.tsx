import type { ReactElement } from 'react';

import { useOpenSheet } from '../../../contexts/SheetContext';
import { useCommand } from '../../../hooks/useCommand';
import {
  clearBoxResult,
  getById,
  getFixtureSideNames,
  indexById,
  isPeriodLocked,
  recordBoxResult,
  type BoxFixture,
  type League,
} from '../../../rules';
import { ScoreSheet } from '../../score/ScoreSheet';
import type { PeriodView } from '../usePeriodView';

interface BoxScoreSheetProps {
  league: League;
  fixture: BoxFixture;
}

export function BoxScoreSheet({ league, fixture }: BoxScoreSheetProps): ReactElement {
  const runCommand = useCommand(league);
  const details = {
    title: getById(indexById(league.boxes), fixture.boxId).name,
    sideNames: getFixtureSideNames(league, fixture),
    format: league.config.matchFormat,
    allowDraw: true,
  };
  return (
    <ScoreSheet
      details={details}
      sport={league.sport}
      savedScore={fixture.score}
      onSave={(score) => runCommand(recordBoxResult, { ...fixture, score })}
      onClear={() => runCommand(clearBoxResult, fixture)}
    />
  );
}

/** Returns the function that opens score entry, or undefined if the period takes no scores. */
export function useOpenFixture({
  league,
  period,
}: PeriodView): ((fixture: BoxFixture) => void) | undefined {
  const openSheet = useOpenSheet();
  if (period.status === 'review' || isPeriodLocked(league, period)) return undefined;
  return (fixture) => openSheet(<BoxScoreSheet league={league} fixture={fixture} />);
}
