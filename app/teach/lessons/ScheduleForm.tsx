import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDay } from '@/components/form';
import { Button, Header, Screen, Scroll, SwitchRow } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { Lesson, VideoAssignment } from '@/domain/documents/videos';
import type { Day } from '@/domain/fields';
import { type Schedule, scheduleSchema, usualSchedule } from '@/domain/videos/schedule';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';
import { useZodForm } from '@/hooks/useZodForm';
import { newId } from '@/services/newId';

import { WithdrawButton } from './WithdrawButton';

type Props = { lesson: Lesson; assignment: VideoAssignment | undefined };

export function ScheduleForm({ lesson, assignment }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useSession();
  const { today } = useClasses();
  const [id] = useState(() => assignment?.id ?? newId());
  const { control, handleSubmit, formState, getValues, setValue } = useZodForm(
    scheduleSchema,
    assignment ?? usualSchedule(today),
    t('lessonEditor.problems', { returnObjects: true }),
  );
  const { field: friday } = useController({ control, name: 'isFriday' });
  const assignedOn = useWatch({ control, name: 'assignedOn' });
  const [hasChosenFriday, setHasChosenFriday] = useState(assignment !== undefined);
  const leave = useLeaveGuard(formState.isDirty);

  function followAssignedDay(day: Day): void {
    const usual = usualSchedule(day);
    if (!hasChosenFriday) friday.onChange(usual.isFriday);
    if (getValues('dueOn') < day) setValue('dueOn', usual.dueOn);
  }

  function chooseFriday(isFriday: boolean): void {
    setHasChosenFriday(true);
    friday.onChange(isFriday);
  }

  function leaveWithItsBoard(): void {
    leave();
    navigation.dispatch(StackActions.pop());
  }

  function store(schedule: Schedule): Promise<void> {
    if (assignment) return database.update('videoAssignments', id, schedule);
    const { id: lessonId, classId } = lesson;
    return database.save('videoAssignments', {
      ...schedule,
      id,
      lessonId,
      classId,
      remindedOn: null,
      deleted: false,
    });
  }

  const save = useTask(store, {
    changes: ['videoAssignments'],
    onDone: () => {
      showToast(t(assignment ? 'common.saved' : 'lessonEditor.assignment.assigned'));
      leave();
    },
  });

  return (
    <Screen
      header={
        <Header
          title={t(assignment ? 'lessonEditor.assignment.edit' : 'lessonEditor.assignment.new')}
          subtitle={lesson.title}
        />
      }
      footer={
        <Button
          label={t(assignment ? 'common.save' : 'lessonEditor.assignment.assign')}
          busy={save.busy}
          onPress={handleSubmit(save.run)}
        />
      }
    >
      <Scroll>
        <FormDay
          control={control}
          name="assignedOn"
          label={t('lessonEditor.assignment.assignedOn')}
          hint={t('lessonEditor.assignment.assignedOnHint')}
          onPick={followAssignedDay}
        />
        <FormDay
          control={control}
          name="dueOn"
          label={t('lessonEditor.assignment.dueOn')}
          hint={t('lessonEditor.assignment.dueOnHint')}
          earliest={assignedOn}
        />
        <SwitchRow
          label={t('lessonEditor.assignment.friday')}
          hint={t('lessonEditor.assignment.fridayHint')}
          value={friday.value}
          onChange={chooseFriday}
        />
        {assignment && <WithdrawButton assignmentId={id} onWithdrawn={leaveWithItsBoard} />}
      </Scroll>
    </Screen>
  );
}
