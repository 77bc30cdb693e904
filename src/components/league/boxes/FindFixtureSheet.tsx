import type { ReactElement } from 'react';

import { useCurrentSheet, useOpenSheet } from '../../../contexts/SheetContext';
import { Sheet } from '../../kit';
import { NameListSheet } from '../../players/NameListSheet';
import { MemberFixtures } from '../members/MemberFixtures';
import { listRankedMembers, type RankedMember } from '../members/memberItems';
import type { PeriodView } from '../usePeriodView';

/** Finds a fixture to score by the name of either side, then the opponent. */
export function FindFixtureSheet(view: PeriodView): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <NameListSheet
      title="Who played?"
      items={listRankedMembers(view.league)}
      onSelect={(member) => openSheet(<OpponentSheet {...view} member={member} />)}
    />
  );
}

function OpponentSheet({ member, ...view }: PeriodView & { member: RankedMember }): ReactElement {
  const { close } = useCurrentSheet();
  return (
    <Sheet title={member.name}>
      <MemberFixtures {...view} entryId={member.id} inset onOpen={close} />
    </Sheet>
  );
}
