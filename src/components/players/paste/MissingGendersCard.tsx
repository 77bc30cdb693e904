import type { ReactElement } from 'react';

import { formatCount, GENDER_LABELS, type Gender } from '../../../rules';
import { Button, Card, Row, Text, toOptions } from '../../kit';

interface MissingGendersCardProps {
  missingCount: number;
  onChoose: (gender: Gender) => void;
}

/** Sets every missing gender at once. It stays when none is missing, so the list does not jump. */
export function MissingGendersCard({
  missingCount,
  onChoose,
}: MissingGendersCardProps): ReactElement {
  return (
    <Card tone={missingCount > 0 ? 'warning' : 'primary'}>
      <Text weight="semibold">
        {missingCount > 0
          ? `${formatCount(missingCount, 'player needs', 'players need')} a gender`
          : 'Everyone has a gender'}
      </Text>
      <Text variant="small" color="textMuted">
        Choose under each name, or set the rest to:
      </Text>
      <Row wrap>
        {toOptions(GENDER_LABELS).map(({ value, label }) => (
          <Button
            key={value}
            label={label}
            accessibilityLabel={`Set the rest to ${label}`}
            variant="text"
            fill
            disabled={missingCount === 0}
            onPress={() => onChoose(value)}
          />
        ))}
      </Row>
    </Card>
  );
}
