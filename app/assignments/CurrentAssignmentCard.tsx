import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Illustration,
  ListRow,
  Loaded,
  Notice,
  Row,
  Tappable,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useClasses } from '@/contexts/classes';
import { isReminderDue } from '@/domain/study/reminderTime';
import { isOpenAndUnsubmitted, type Work } from '@/domain/study/work';
import { useClock } from '@/hooks/useClock';
import { useDates } from '@/hooks/useDates';

import { useStudyAgenda } from './useStudyAgenda';
import { useWorkCaption } from './useWorkCaption';
import { WorkBadge } from './WorkBadge';
import { WorkRing } from './WorkRing';

export function CurrentAssignmentCard(): ReactElement {
  return (
    <Loaded from={useStudyAgenda()} compact>
      {({ current, otherUnfinished, all }) =>
        current ? (
          <CurrentWork work={current} othersToDo={otherUnfinished.length} />
        ) : (
          <NothingToDo hasEarlier={all.length > 0} />
        )
      }
    </Loaded>
  );
}

function CurrentWork({ work, othersToDo }: { work: Work; othersToDo: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = useWorkCaption(work);

  function open(): void {
    navigation.navigate('Assignment', { assignmentId: work.id });
  }

  return (
    <Card>
      <Tappable onPress={open} style={styles.summary}>
        <Row spread wrap>
          <Text variant="caption" tone="muted">
            {t('assignments.one')}
          </Text>
          <WorkBadge work={work} />
        </Row>
        <Row gap="md">
          <WorkRing work={work} />
          <Column gap="none" fill>
            <Text variant="heading" numberOfLines={2}>
              {work.assignment.title}
            </Text>
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          </Column>
        </Row>
      </Tappable>
      {isOpenAndUnsubmitted(work) && <Reminder work={work} />}
      <Column gap="xs" style={styles.actions}>
        <Button label={t(`assignments.open.${work.stage}`)} onPress={open} />
        <Button
          variant="quiet"
          label={
            othersToDo > 0
              ? t('assignments.allWithMore', { more: othersToDo })
              : t('assignments.all')
          }
          onPress={() => navigation.navigate('Assignments')}
        />
      </Column>
    </Card>
  );
}

function Reminder({ work }: { work: Work }): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useClasses();
  const { dueOn } = work.assignment;
  const day = useDates().relative(dueOn);
  const due = useClock((now) => isReminderDue(dueOn, now, timeZone));
  if (!due) return null;
  return <Notice tone="reward" icon="alarm-outline" title={t('assignments.reminder', { day })} />;
}

function NothingToDo({ hasEarlier }: { hasEarlier: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Illustration name="assignment" />}
      title={t('assignments.none')}
      subtitle={t('assignments.noneHint')}
      onPress={hasEarlier ? () => navigation.navigate('Assignments') : undefined}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm },
  // The quiet button's own height already pads the card.
  actions: { marginBottom: -SPACE.md },
});
