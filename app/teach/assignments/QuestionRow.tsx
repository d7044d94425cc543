import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CorrectAnswer } from '@/app/assignments/MarkedAnswers';
import { Badge, Card, FieldError, IconButton, Row, Tappable, Text } from '@/components/ui';
import { SIZE, SPACE } from '@/constants/theme';

import { keyOf, type QuestionValues } from './assignmentValues';

type Props = {
  number: number;
  question: QuestionValues;
  invalid: boolean;
  onEdit: () => void;
  onMoveUp: () => void;
  onRemove: () => void;
};

export function QuestionRow({
  number,
  question,
  invalid,
  onEdit,
  onMoveUp,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { answer } = keyOf(question);
  const hasAudio = question.audioTrUrl !== null && question.audioEnUrl !== null;
  return (
    <Card padding="md">
      <Row gap="none">
        <Tappable onPress={onEdit} style={styles.summary}>
          <Text variant="strong" numberOfLines={3}>
            {number}. {question.prompt}
          </Text>
          {answer ? <CorrectAnswer answer={answer} /> : null}
          {!hasAudio && (
            <Row>
              <Badge
                tone="reward"
                icon="mic-off-outline"
                label={t('assignmentEditor.needsAudio')}
              />
            </Row>
          )}
          {invalid && <FieldError text={t('assignmentEditor.unfinished')} />}
        </Tappable>
        {number > 1 && (
          <IconButton
            variant="quiet"
            icon="arrow-up"
            label={t('assignmentEditor.moveUp', { number })}
            onPress={onMoveUp}
          />
        )}
        <IconButton
          variant="quiet"
          icon="trash-outline"
          label={t('assignmentEditor.removeQuestion', { number })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: SIZE.tap,
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.xs,
  },
});
