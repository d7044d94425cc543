import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueBadge } from '@/components/DueBadge';
import { Badge } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import { dueState } from '@/domain/currentAssignment';
import type { Work } from '@/domain/study/work';

/** How the learner's assignment ended, or how long is left for it. */
export function WorkBadge({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const calendar = { today: useClasses().today, joinedOn: useUser().joinedOn };
  const { assignment, submission, stage } = work;
  if (submission?.state === 'submitted') return <SubmittedBadge late={submission.late} />;
  if (stage === 'missed') return <Badge icon="lock-closed" label={t('assignments.closedBadge')} />;
  if (dueState(assignment.dueOn, calendar) === 'beforeJoining') {
    return <Badge label={t('assignments.beforeJoining')} />;
  }
  return <DueBadge dueOn={assignment.dueOn} />;
}

export function SubmittedBadge({ late }: { late: boolean }): ReactElement {
  const { t } = useTranslation();
  if (late) return <Badge tone="reward" icon="time" label={t('assignments.submittedLate')} />;
  return <Badge tone="right" icon="checkmark-circle" label={t('assignments.stage.submitted')} />;
}
