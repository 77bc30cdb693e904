import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PARTNER_SEPARATOR } from '../../rules';
import { Row, Text } from '../kit';

interface SideNameProps {
  name: string;
  /** Puts "v" before the name. */
  isOpponent?: boolean;
}

/** A side's name. A pair that needs two lines breaks between the partners. */
export function SideName({ name, isOpponent }: SideNameProps): ReactElement {
  const playerNames = name.split(PARTNER_SEPARATOR);
  return (
    <Row wrap gap="none" style={styles.shrink}>
      {playerNames.map((playerName, index) => (
        <Text key={index} weight="semibold" style={styles.shrink}>
          {isOpponent && index === 0 && <Text color="textMuted">v </Text>}
          {playerName}
          {index < playerNames.length - 1 && PARTNER_SEPARATOR}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
