import type { ReactElement } from 'react';

import {
  formatPairing,
  formatScore,
  getFixtureId,
  getFixtureSideNames,
  getOppositeSide,
  type BoxFixture,
  type Score,
  type Side,
} from '../../../rules';
import { Icon, ListCard, ListRow, Pill, type PillProps } from '../../kit';
import type { PeriodView } from '../usePeriodView';
import { useOpenFixture } from './BoxScoreSheet';

interface FixtureListProps extends PeriodView {
  fixtures: BoxFixture[];
  /** Shows each fixture from this entry's side, naming only the opponent. */
  entryId?: string;
  inset?: boolean;
  /** Called as score entry opens. */
  onOpen?: () => void;
}

/** Fixtures that open score entry while their period takes scores. */
export function FixtureList({
  league,
  period,
  fixtures,
  entryId,
  inset,
  onOpen,
}: FixtureListProps): ReactElement {
  const openFixture = useOpenFixture({ league, period });

  function selectFixture(fixture: BoxFixture): void {
    onOpen?.();
    openFixture?.(fixture);
  }

  return (
    <ListCard inset={inset}>
      {fixtures.map((fixture) => {
        const { score } = fixture;
        const sideNames = getFixtureSideNames(league, fixture);
        const side = fixture.b === entryId ? 'b' : 'a';
        return (
          <ListRow
            key={getFixtureId(fixture)}
            title={entryId ? `v ${sideNames[getOppositeSide(side)]}` : formatPairing({ sideNames })}
            description={score && formatScore(league.config.matchFormat, score, side)}
            trailing={
              score ? (
                <Pill {...getOutcomePill(score, side)} />
              ) : (
                openFixture && <Icon name="add-circle-outline" size={24} />
              )
            }
            onPress={openFixture && (() => selectFixture(fixture))}
          />
        );
      })}
    </ListCard>
  );
}

function getOutcomePill({ status, winner }: Score, side: Side): PillProps {
  if (!winner) return { label: status === 'done' ? 'Drew' : 'No result', tone: 'neutral' };
  return winner === side ? { label: 'Won', tone: 'primary' } : { label: 'Lost', tone: 'neutral' };
}
