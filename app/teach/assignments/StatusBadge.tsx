import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { StudyAssignment } from '@/domain/documents/study';

const LOOKS = {
  draft: { tone: 'reward', icon: 'create-outline' },
  published: { tone: 'right', icon: 'checkmark-circle' },
  closed: { tone: 'muted', icon: 'lock-closed' },
} as const;

export function StatusBadge({ status }: Pick<StudyAssignment, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge {...LOOKS[status]} label={t(`assignmentEditor.statuses.${status}`)} />;
}
