import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Scroll } from '@/components/ui';

import { ClipHeader } from '../clips/ClipHeader';
import { ListenAgain } from '../clips/ListenAgain';
import { ResultButtons } from '../clips/ResultButtons';
import { ScoreCard } from '../clips/ScoreCard';
import type { CheckedListening } from './ListeningExercise';
import { Questions } from './Questions';
import type { ListeningClip } from './useListeningClips';

type Props = CheckedListening & { clip: ListeningClip; onRetry: () => void };

export function ListeningResult({
  clip,
  attempt,
  questions,
  answers,
  correctCount,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ClipHeader title={t('listening.title')} clip={clip} />}
      footer={<ResultButtons nextId={clip.nextId} onRetry={onRetry} />}
    >
      <Scroll>
        <ScoreCard
          attempt={attempt}
          summary={t('listening.score', { correct: correctCount, total: questions.length })}
        />
        <ListenAgain audioUrl={clip.item.audioUrl} />
        <Questions questions={questions} answers={answers} />
      </Scroll>
    </Screen>
  );
}
