import { createContext } from 'react';

import type { Club } from '../storage/club';
import { useRequiredContext } from './useRequiredContext';

export const ClubContext = createContext<Club | undefined>(undefined);

export function useClub(): Club {
  return useRequiredContext(ClubContext, 'ClubContext');
}
