import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING, type Tone } from '../../constants/theme';
import type { PressHandler } from '../../hooks/useExclusivePress';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the row a checkbox. */
  checked?: boolean;
  leading?: ReactNode;
  /** Content at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  /** Controls after the row's touch target. */
  actions?: ReactNode;
  onPress?: PressHandler;
  accessibilityHint?: string;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  checked,
  leading,
  trailing,
  actions,
  onPress,
  accessibilityHint,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={checked ? 'primary' : 'outline'}
        />
      )}
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowLabel
        title={title}
        description={description}
        color={tone === 'danger' ? 'danger' : 'text'}
      />
      {trailing}
    </>
  );
  const contentStyle = [styles.content, actions ? styles.beforeActions : undefined];
  return (
    <Row gap="none" style={actions ? styles.withActions : undefined}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          accessibilityHint={accessibilityHint}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

/** A card of rows with dividers between them. For a list that can be long, use `ListPage`. */
export function ListCard({
  children,
  inset,
}: {
  children: ReactNode;
  inset?: boolean;
}): ReactElement {
  return (
    <Card flush inset={inset}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  beforeActions: { paddingRight: SPACING.xs },
  withActions: { paddingRight: SPACING.sm },
});
