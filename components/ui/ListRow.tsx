import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron, unless this is given. */
  trailing?: ReactNode;
  /** Shown under the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
}: Props): ReactElement {
  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {leading}
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {children ? (
            <Row gap="xs" wrap style={styles.extras}>
              {children}
            </Row>
          ) : null}
        </Column>
        {trailing ?? (onPress && <Icon name="chevron-forward" tone="muted" />)}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, paddingHorizontal: SPACE.xs },
  extras: { marginTop: SPACE.xs },
});
