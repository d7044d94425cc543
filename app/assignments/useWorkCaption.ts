import { useTranslation } from 'react-i18next';

import type { Work } from '@/domain/study/work';
import { useDates } from '@/hooks/useDates';

/** Draft saved · due Fri 8 Jan */
export function useWorkCaption({ assignment, stage }: Work): string {
  const { t } = useTranslation();
  const day = useDates().withWeekday(assignment.dueOn);
  if (stage === 'submitted') return t('assignments.due', { day });
  return t('assignments.stageAndDue', { stage: t(`assignments.stage.${stage}`), day });
}
