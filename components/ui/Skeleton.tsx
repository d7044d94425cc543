import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { Column, Row } from './Layout';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={{ opacity: 1 - row / (rows + 1) }}>
          <Row gap="md">
            <View style={styles.picture} />
            <Column gap="sm" fill>
              <View style={styles.line} />
              <View style={[styles.line, styles.short]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  picture: { width: 48, height: 48, borderRadius: RADIUS.sm, backgroundColor: theme.line },
  line: { width: '80%', height: 12, borderRadius: RADIUS.round, backgroundColor: theme.line },
  short: { width: '45%' },
}));
