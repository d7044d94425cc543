import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { isPass } from '@/domain/clips/progress';

export function ScoreBadge({ accuracyPct }: { accuracyPct: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('common.percent', { value: accuracyPct });
  if (isPass(accuracyPct)) return <Badge tone="right" icon="checkmark-circle" label={label} />;
  return <Badge tone="wrong" icon="alert-circle" label={label} />;
}
