import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';

import { Card } from './Card';
import { Illustration } from './Illustration';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = {
  illustration: IllustrationName;
  title: string;
  caption: string;
  onPress: () => void;
  large?: boolean;
};

export function Tile({ illustration, title, caption, onPress, large }: Props): ReactElement {
  return (
    <Card onPress={onPress} gap={large ? 'xl' : 'sm'} style={styles.tile}>
      <Illustration name={illustration} size={large ? 72 : 36} />
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

/** Tiles side by side, as tall as each other. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 }, row: { alignItems: 'stretch' } });
