import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { MissingScreen } from '@/app/videos/MissingScreen';
import { Button, Header, IconButton, Loaded, Screen } from '@/components/ui';
import { useClass, useClasses } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { VideoAssignment } from '@/domain/documents/videos';
import { type AssignedLesson, needsReminder } from '@/domain/videos/tracking';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';

import { useClassVideos } from '../lessons/useClassVideos';
import { BoardList } from './BoardList';
import { useBoard } from './queries';
import { useShareCsv } from './useShareCsv';

export function AssignmentBoardScreen({ route }: ScreenProps<'AssignmentBoard'>): ReactElement {
  const { t } = useTranslation();
  const videos = useClassVideos();
  const { videoAssignmentId } = route.params;
  const entry = videos.data?.assigned.find(({ assignment }) => assignment.id === videoAssignmentId);
  if (!entry)
    return (
      <MissingScreen
        id={videoAssignmentId}
        title={t('tracking.board')}
        from={videos}
        gone={t('tracking.withdrawn')}
      />
    );
  return <Board {...entry} />;
}

function Board({ assignment, lesson }: AssignedLesson): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useClasses();
  const board = useBoard({ assignment, lesson });
  const share = useShareCsv(lesson.title, () => board.data ?? []);
  const toRemind = board.data?.filter((row) => needsReminder(row, today)).length ?? 0;

  function change(): void {
    navigation.navigate('AssignLesson', { lessonId: lesson.id, videoAssignmentId: assignment.id });
  }

  return (
    <Screen
      header={
        <Header title={lesson.title} subtitle={useClass().name}>
          <IconButton
            icon="create-outline"
            label={t('lessonEditor.assignment.edit')}
            onPress={change}
          />
          <IconButton
            icon="share-outline"
            label={t('tracking.export.share')}
            disabled={!board.data}
            busy={share.busy}
            onPress={share.run}
          />
        </Header>
      }
      footer={toRemind > 0 && <RemindButton assignment={assignment} count={toRemind} />}
    >
      <Loaded from={board}>
        {(rows) => (
          <BoardList entry={{ assignment, lesson }} rows={rows} onRefresh={board.refetch} />
        )}
      </Loaded>
    </Screen>
  );
}

function RemindButton({
  assignment,
  count,
}: {
  assignment: VideoAssignment;
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const { callServer } = useSession();
  const sentToday = assignment.remindedOn === useClasses().today;
  const remind = useTask(() => callServer('remindToWatch', { videoAssignmentId: assignment.id }), {
    changes: ['videoAssignments'],
    onDone: ({ reminded }) => showToast(t('tracking.reminded', { count: reminded })),
  });
  return (
    <Button
      icon={sentToday ? 'checkmark' : 'notifications'}
      label={sentToday ? t('tracking.remindedToday') : t('tracking.remind', { count })}
      disabled={sentToday}
      busy={remind.busy}
      onPress={remind.run}
    />
  );
}
