import { useTranslation } from 'react-i18next';

import type { VideoAssignment } from '@/domain/documents/videos';
import { useDates } from '@/hooks/useDates';

/** Assigned 4 Jan · due 9 Jan */
export function useAssignmentDates(): (assignment: VideoAssignment) => string {
  const { t } = useTranslation();
  const { short } = useDates();
  return ({ assignedOn, dueOn }) =>
    t('videos.dates', { assigned: short(assignedOn), due: short(dueOn) });
}
