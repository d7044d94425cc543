import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';
import { RADIUS, tint } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Illustration } from './Illustration';
import { Column, Row } from './Layout';
import { Text } from './Text';

const PICTURE_SHARE = 0.18;

type Props = {
  illustration: IllustrationName;
  title: string;
  caption: string;
  onPress: () => void;
};

export function Tile({ illustration, onPress, ...text }: Props): ReactElement {
  return (
    <Card onPress={onPress} gap="sm" style={styles.tile}>
      <Illustration name={illustration} size={36} />
      <TileText {...text} />
    </Card>
  );
}

/** Its picture grows with the phone's height. */
export function LargeTile({ illustration, onPress, ...text }: Props): ReactElement {
  const height = useWindowDimensions().height * PICTURE_SHARE;
  const backgroundColor = tint(useTheme().accent);
  return (
    <Card onPress={onPress} padding="md" style={styles.tile}>
      <View style={[styles.picture, { height, backgroundColor }]}>
        <Illustration name={illustration} size={height * 0.6} />
      </View>
      <TileText {...text} />
    </Card>
  );
}

function TileText({ title, caption }: Pick<Props, 'title' | 'caption'>): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </Column>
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

const styles = StyleSheet.create({
  tile: { flex: 1 },
  picture: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
  row: { alignItems: 'stretch' },
});
