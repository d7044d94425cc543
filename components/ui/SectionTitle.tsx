import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Row } from './Layout';
import { Text } from './Text';

export function SectionTitle({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.section}>
      <Text role="heading" variant="subheading" fill>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACE.xs } });
