import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignmentDates } from '@/app/videos/useAssignmentDates';
import { DueBadge } from '@/components/DueBadge';
import { Badge, ListRow } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { type AssignedLesson, stageOf } from '@/domain/videos/tracking';

import { CompletionRing } from './CompletionRing';
import { useCompletion } from './useCompletion';

/** An assignment with how many have watched it. It opens the board. */
export function AssignmentRow({ assignment, lesson }: AssignedLesson): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const datesOf = useAssignmentDates();
  const completion = useCompletion(assignment);
  const isOpen = stageOf(assignment, useClasses().today) === 'open';
  return (
    <ListRow
      title={lesson.title}
      subtitle={datesOf(assignment)}
      leading={<CompletionRing completion={completion} />}
      onPress={() => navigation.navigate('AssignmentBoard', { videoAssignmentId: assignment.id })}
    >
      {isOpen && <DueBadge dueOn={assignment.dueOn} />}
      {assignment.isFriday && <Badge tone="accent" label={t('tracking.friday')} />}
    </ListRow>
  );
}
