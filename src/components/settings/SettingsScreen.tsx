import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { version } from '../../../package.json';
import { Icon, ListCard, ListRow, Page, Screen, Section } from '../kit';
import { BackupSection } from './BackupSection';
import { RestoreSection } from './RestoreSection';
import { SnapshotsSection } from './SnapshotsSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Page>
        <BackupSection />
        <RestoreSection />
        <SnapshotsSection />
        <Section title="About" icon="information-circle-outline">
          <ListCard>
            <ListRow
              title="Privacy"
              description="No account, no adverts and no tracking"
              trailing={<Icon name="chevron-forward" color="outline" />}
              onPress={() => router.navigate('/privacy')}
            />
            <ListRow title="Drawsheet" description={`Version ${version}`} />
          </ListCard>
        </Section>
      </Page>
    </Screen>
  );
}
