import type { ReactElement, ReactNode } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  icon: IconName;
  /** A pill or a button at the end of the heading. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, trailing, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row>
        <IconTile icon={icon} />
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
