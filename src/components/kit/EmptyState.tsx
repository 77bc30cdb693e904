import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Column gap="md" style={styles.content}>
        <View style={styles.disc}>
          <Icon name={icon} size={34} />
        </View>
        <Column>
          <Text role="heading" variant="title" centered>
            {title}
          </Text>
          <Text color="textMuted" centered>
            {message}
          </Text>
        </Column>
        {action && <Button {...action} />}
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { alignItems: 'center', paddingVertical: SPACING.md },
  disc: {
    width: 84,
    height: 84,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primaryTint,
  },
}));
