import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Screen, Scroll, Text } from '@/components/ui';
import type { ListeningQuestion } from '@/domain/documents/practice';
import { type Answers, answersSchema } from '@/domain/documents/study';
import { answersStillValid, gradeListening } from '@/domain/listening/gradeListening';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useStored } from '@/hooks/useStored';

import { ClipHeader } from '../clips/ClipHeader';
import { PlayerCard } from '../clips/PlayerCard';
import { type SavedAttempt, useSaveAttempt } from '../clips/useSaveAttempt';
import { Questions } from './Questions';
import type { ListeningClip } from './useListeningClips';

export type CheckedListening = {
  attempt: SavedAttempt;
  questions: ListeningQuestion[];
  answers: Answers;
  correctCount: number;
};

type Props = { clip: ListeningClip; onChecked: (checked: CheckedListening) => void };

export function ListeningExercise({ clip, onChecked }: Props): ReactElement {
  const { t } = useTranslation();
  const { item } = clip;
  const player = useClipPlayer();
  const saveAttempt = useSaveAttempt(clip);
  const [draft, setDraft] = useStored<Answers>(`listening/${item.id}`, answersSchema, {});
  const answers = answersStillValid(item, draft);
  const unanswered = item.questions.length - Object.keys(answers).length;

  async function check(): Promise<void> {
    const { accuracyPct, correctCount } = gradeListening(item, answers);
    const attempt = await saveAttempt({ kind: 'listening', itemId: item.id, answers }, accuracyPct);
    if (!attempt) return;
    setDraft({});
    onChecked({ attempt, questions: item.questions, answers, correctCount });
  }

  return (
    <Screen
      header={<ClipHeader title={t('listening.title')} clip={clip} />}
      footer={
        <Row>
          {unanswered > 0 && (
            <Text variant="strong" tone="muted" fill>
              {t('listening.unanswered', { count: unanswered })}
            </Text>
          )}
          <Button fill label={t('clips.check')} disabled={unanswered > 0} onPress={check} />
        </Row>
      }
    >
      <PlayerCard player={player} source={item.audioUrl} title={item.title} />
      <Scroll>
        <Questions
          questions={item.questions}
          answers={answers}
          onAnswer={(questionId, option) => setDraft({ ...answers, [questionId]: option })}
        />
      </Scroll>
    </Screen>
  );
}
