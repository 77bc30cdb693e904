import type { ReactElement } from 'react';

import { getUnplayedHeading, listBoxTables, type BoxFixture } from '../../../rules';
import { Notice, Section } from '../../kit';
import { FixtureList } from '../boxes/FixtureList';
import type { PeriodView } from '../usePeriodView';

interface MemberFixturesProps extends PeriodView {
  entryId: string;
  inset?: boolean;
  onOpen?: () => void;
}

/** An entry's unplayed fixtures in a period, then its results in any of that period's boxes. */
export function MemberFixtures(props: MemberFixturesProps): ReactElement {
  const { league, period, entryId } = props;
  const tables = listBoxTables(league, period);
  const isOwnFixture = ({ a, b }: BoxFixture): boolean => a === entryId || b === entryId;
  const unplayedFixtures = tables.flatMap((table) => table.unplayedFixtures).filter(isOwnFixture);
  const results = tables.flatMap((table) => table.results).filter(isOwnFixture);
  return (
    <>
      {unplayedFixtures.length > 0 ? (
        <Section title={getUnplayedHeading(period)} icon="tennisball">
          <FixtureList {...props} fixtures={unplayedFixtures} />
        </Section>
      ) : (
        <Notice tone="primary" message="No fixtures left to play in this period." />
      )}
      {results.length > 0 && (
        <Section title="Results" icon="checkmark-done">
          <FixtureList {...props} fixtures={results} />
        </Section>
      )}
    </>
  );
}
