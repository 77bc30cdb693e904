import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, TONES, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'checkmark-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(tone === 'danger' ? message : undefined);
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <Column style={[styles.notice, { backgroundColor: palette[background] }]}>
      <Row role={tone === 'danger' ? 'alert' : undefined} alignTop>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
        <Column gap="none" fill>
          {title !== undefined && (
            <Text weight="semibold" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.lg, padding: 12 },
});
