import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACE, tint } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="reward" size={14} />
      <Text variant="label" tone="reward" numberOfLines={1} style={styles.text}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: {
    justifyContent: 'center',
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
    backgroundColor: tint(theme.reward),
  },
  text: { flexShrink: 1 },
}));
