import { useTranslation } from 'react-i18next';

import type { VideoAssignment } from '@/domain/documents/videos';
import type { Day } from '@/domain/fields';
import { useDates } from '@/hooks/useDates';

/** Assigned 4 Jan · due 9 Jan */
export function useAssignmentDates(): (assignment: VideoAssignment) => string {
  const { t } = useTranslation();
  const { short } = useDates();
  const unbroken = (day: Day): string => short(day).replace(' ', '\u00A0');
  return ({ assignedOn, dueOn }) =>
    t('videos.dates', { assigned: unbroken(assignedOn), due: unbroken(dueOn) });
}
