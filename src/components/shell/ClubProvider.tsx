import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ClubContext } from '../../contexts/ClubContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Club } from '../../storage/club';
import { NewerDatabaseError } from '../../storage/migrateDatabase';
import { EmptyState, Page, Screen } from '../kit';
import { useAppFonts } from './useAppFonts';

type OpenResult = { club: Club } | { error: unknown };

/** Keeps the splash screen up until the fonts and the database are ready. */
export function ClubProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { openClub } = useServices();
  const areFontsReady = useAppFonts();
  const [result, setResult] = useState<OpenResult>();
  const isReady = areFontsReady && result !== undefined;

  const openDatabase = useCallback(
    () =>
      openClub().then(
        (club) => setResult({ club }),
        (error: unknown) => setResult({ error }),
      ),
    [openClub],
  );

  useEffect(() => {
    void openDatabase();
  }, [openDatabase]);

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if ('club' in result) return <ClubContext value={result.club}>{children}</ClubContext>;
  return (
    <Screen title="Drawsheet">
      <Page>
        {result.error instanceof NewerDatabaseError ? (
          <EmptyState
            icon="cloud-download-outline"
            title="Update Drawsheet to carry on"
            message="Your club’s data was saved by a newer version of Drawsheet. It has not been changed, and will open once you update the app."
          />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title="Your club’s data would not open"
            message="Nothing has been changed or deleted. Check that the phone has free space, then try again or restart the app."
            action={{ label: 'Retry', onPress: openDatabase }}
          />
        )}
      </Page>
    </Screen>
  );
}
