import type { ReactElement } from 'react';

import type { Social } from '../../rules';
import { navigateBack, Screen } from '../kit';

export function SocialScreen({ social }: { social: Social }): ReactElement {
  return (
    <Screen title={social.name} onBack={navigateBack}>
      {null}
    </Screen>
  );
}
