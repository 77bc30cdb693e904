import type { ReactElement } from 'react';

import { isPeriodLocked } from '../../rules';
import { LockBanner } from '../events/LockBanner';
import type { PeriodView } from './usePeriodView';

export function PeriodLockBanner({ league, period }: PeriodView): ReactElement | null {
  if (period.closedAt === undefined) return null;
  return <LockBanner closedAt={period.closedAt} isLocked={isPeriodLocked(league, period)} />;
}
