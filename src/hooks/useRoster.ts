import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useClub } from '../contexts/ClubContext';
import type { Player } from '../rules';

/** All players sorted by name, archived ones included. Undefined while loading. */
export function useRoster(): Player[] | undefined {
  const { roster } = useClub();
  const players = useStore(roster.state);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    roster.loadRoster().catch(setError);
  }, [roster]);

  if (error) throw error;
  return players;
}
