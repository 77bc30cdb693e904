import type { ReactElement } from 'react';

import { useCurrentSheet } from '../../contexts/SheetContext';
import { useCommand } from '../../hooks/useCommand';
import {
  describeJoining,
  getEntryName,
  leaveSocial,
  listPlayingEntryIds,
  rejoinSocial,
  type Entry,
  type Social,
} from '../../rules';
import { Button, Sheet, Text } from '../kit';

interface AttendanceSheetProps {
  social: Social;
  entry: Entry;
}

/** Early leave for an entry that is in the session, and return for one that left. */
export function AttendanceSheet({ social, entry }: AttendanceSheetProps): ReactElement {
  const runCommand = useCommand(social);
  const { close } = useCurrentSheet();
  const name = getEntryName(social, entry.id);
  const isOnCourt = listPlayingEntryIds(social).includes(entry.id);

  async function confirmLeave(finishesMatch: boolean): Promise<void> {
    if (await runCommand(leaveSocial, { entryId: entry.id, finishesMatch })) close();
  }

  async function confirmReturn(): Promise<void> {
    if (await runCommand(rejoinSocial, { entryId: entry.id })) close();
  }

  if (entry.withdrawn) {
    return (
      <Sheet title={name} footer={<Button label="Back in the session" onPress={confirmReturn} />}>
        <Text color="textMuted">Have they come back? {describeJoining(social)}</Text>
      </Sheet>
    );
  }
  if (social.status === 'draft') {
    return (
      <Sheet
        title={name}
        footer={<Button showsProgress label="Remove" onPress={() => confirmLeave(false)} />}
      >
        <Text color="textMuted">Not coming? The rounds are drawn again without them.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={name}
      footer={
        <>
          {isOnCourt && (
            <Button
              showsProgress
              label="Leaves after this match"
              onPress={() => confirmLeave(true)}
            />
          )}
          <Button
            showsProgress
            label="Leaves now"
            variant={isOnCourt ? 'secondary' : 'primary'}
            onPress={() => confirmLeave(false)}
          />
        </>
      }
    >
      <Text color="textMuted">
        Leaving early? Their results stand, and every round that has not started is drawn without
        them.
        {isOnCourt && ' If they leave now, someone who is resting takes their place on court.'}
      </Text>
    </Sheet>
  );
}
