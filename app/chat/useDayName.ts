import { useTranslation } from 'react-i18next';

import { useClasses } from '@/contexts/classes';
import { daysBetween } from '@/domain/classTime';
import type { Day } from '@/domain/fields';

/** Today or Yesterday, to stand alone. An earlier day has no name. */
export function useDayName(day: Day): string | undefined {
  const { t } = useTranslation();
  const daysAgo = daysBetween(day, useClasses().today);
  if (daysAgo === 0) return t('chat.today');
  return daysAgo === 1 ? t('chat.yesterday') : undefined;
}
