import type { ReactElement } from 'react';

import { Card, Hero, navigateBack, Page, Screen, Section, Text } from '../kit';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from './privacyPolicy';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" onBack={navigateBack}>
      <Page>
        <Hero
          label="Privacy policy"
          title="Your club’s data is yours"
          description={PRIVACY_SUMMARY}
        />
        {PRIVACY_SECTIONS.map(({ title, icon, paragraphs }) => (
          <Section key={title} title={title} icon={icon}>
            <Card>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph}>{paragraph}</Text>
              ))}
            </Card>
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
