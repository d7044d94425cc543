import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Illustration, Row, Text } from '@/components/ui';
import { isOpenAndUnsubmitted } from '@/domain/study/work';
import { useDates } from '@/hooks/useDates';

import { useStudyAgenda } from './useStudyAgenda';

/** The most pressing open assignment, slim enough to be pinned above a chat. */
export function OpenAssignmentCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const agenda = useStudyAgenda().data;
  const work =
    agenda?.current && [agenda.current, ...agenda.otherUnfinished].find(isOpenAndUnsubmitted);
  if (!work) return null;

  const { id, title, dueOn } = work.assignment;
  return (
    <Card padding="sm" onPress={() => navigation.navigate('Assignment', { assignmentId: id })}>
      <Row>
        <Illustration name="assignment" size={32} />
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="reward" numberOfLines={1}>
            {t('assignments.stillOpen', { day: dates.relative(dueOn) })}
          </Text>
        </Column>
        <Icon name="chevron-forward" tone="muted" />
      </Row>
    </Card>
  );
}
