import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClasses } from '@/contexts/classes';
import { daysBetween } from '@/domain/classTime';
import type { Day } from '@/domain/fields';

import { Badge } from './ui';

/** How long is left for something unfinished. */
export function DueBadge({ dueOn }: { dueOn: Day }): ReactElement {
  const { t } = useTranslation();
  const days = daysBetween(useClasses().today, dueOn);
  if (days < 0) return <Badge tone="wrong" icon="alert-circle" label={t('common.dates.overdue')} />;

  const near = [t('common.dates.dueToday'), t('common.dates.dueTomorrow')];
  return (
    <Badge
      tone="reward"
      icon="time-outline"
      label={near[days] ?? t('common.dates.dueIn', { days })}
    />
  );
}
