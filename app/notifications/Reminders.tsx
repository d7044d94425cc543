import { useIsFetching } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsubmittedAssignments } from '@/app/assignments/useUnsubmittedAssignments';
import { useClasses } from '@/contexts/classes';
import { useServices } from '@/contexts/services';
import { useSession, useUser } from '@/contexts/session';
import { reminderAt } from '@/domain/study/reminderTime';
import { scheduleReminders } from '@/services/reminders';
import type { LocalReminder } from '@/services/types';

import { usePushPermission } from './usePushPermission';
import { useSwitches } from './useSwitches';

/** Keeps the phone's 18:00 reminders in step with the assignments that are still to do. */
export function Reminders(): ReactElement | null {
  const { role } = useUser();
  const { current } = useClasses();
  const permission = usePushPermission();
  const [switches] = useSwitches();
  if (permission === undefined) return null;
  const wanted = role === 'learner' && current && permission === 'granted' && switches.reminders;
  return wanted ? <AssignmentReminders /> : <Scheduled reminders={[]} />;
}

function AssignmentReminders(): ReactElement | null {
  const { t } = useTranslation();
  const { today, timeZone } = useClasses();
  const assignments = useUnsubmittedAssignments().data;
  // Mirrors rest while the tabs are covered, as they are at a submission. This renders us again.
  useIsFetching({ queryKey: ['submissions'] });
  if (!assignments) return null;

  const reminders = assignments
    .filter(({ dueOn }) => dueOn > today)
    .map(({ id, title, dueOn }): LocalReminder => ({
      at: reminderAt(dueOn, timeZone),
      title: t('notifications.dueTomorrow'),
      body: title,
      target: { kind: 'assignment', id },
    }));
  return <Scheduled reminders={reminders} />;
}

function Scheduled({ reminders }: { reminders: LocalReminder[] }): null {
  const { push, reportError } = useServices();
  const { storage } = useSession();
  const schedule = useEffectEvent(() => {
    scheduleReminders(push, storage, reminders).catch(reportError);
  });
  const contents = JSON.stringify(reminders);
  useEffect(() => schedule(), [contents]);
  return null;
}
