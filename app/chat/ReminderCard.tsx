import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Notice, Tappable } from '@/components/ui';
import { useUser } from '@/contexts/session';
import type { Reminder } from '@/domain/documents/chat';
import { useDates } from '@/hooks/useDates';

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, classId } = useUser();
  const { kind, targetId, title, dueOn } = reminder;
  const due = t('assignments.due', { day: useDates().withWeekday(dueOn) });
  const opens = role === 'learner' && classId !== null;

  function open(): void {
    if (kind === 'study') navigation.navigate('Assignment', { assignmentId: targetId });
    else navigation.navigate('Lesson', { lessonId: targetId });
  }

  const notice = (
    <Notice
      tone="reward"
      icon="alarm-outline"
      title={t(`chat.reminder.${kind}`)}
      body={`${title}\n${due}`}
      trailing={opens && <Icon name="chevron-forward" tone="reward" />}
    />
  );
  return opens ? <Tappable onPress={open}>{notice}</Tappable> : notice;
}
