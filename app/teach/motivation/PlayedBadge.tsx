import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function PlayedBadge({ played }: { played: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!played) return <Badge label={t('motivation.notPlayed')} />;
  return <Badge tone="right" icon="checkmark-circle" label={t('motivation.played')} />;
}
