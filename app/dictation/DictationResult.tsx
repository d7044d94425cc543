import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Footer, Scroll, SectionTitle } from '@/components/ui';
import { useAfterFirstDraw } from '@/hooks/useAfterFirstDraw';

import { ListenAgain } from '../clips/ListenAgain';
import { ResultButtons } from '../clips/ResultButtons';
import { ScoreCard } from '../clips/ScoreCard';
import { AttemptsRow } from './AttemptsRow';
import type { CheckedDictation } from './DictationExercise';
import type { DictationClip } from './useDictationClips';
import { WordDiff } from './WordDiff';

const WORDS_IN_VIEW = 16;

type Props = CheckedDictation & { clip: DictationClip; onRetry: () => void };

export function DictationResult({ clip, attempt, grade, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  // The words in view are drawn first, and the rest just after.
  const whole = useAfterFirstDraw();
  const words = t('dictation.inWords', { count: grade.wordCount });
  return (
    <>
      <Scroll>
        <ScoreCard
          attempt={attempt}
          summary={t('dictation.mistakes', { count: grade.mistakes, words })}
        />
        <SectionTitle title={t('dictation.wordByWord')} />
        <Card padding="md">
          <WordDiff words={whole ? grade.words : grade.words.slice(0, WORDS_IN_VIEW)} />
        </Card>
        {whole && <ListenAgain audioUrl={clip.item.audioUrl} />}
        {whole && clip.attempts.length > 1 && <AttemptsRow clip={clip} />}
      </Scroll>
      {whole && (
        <Footer>
          <ResultButtons nextId={clip.nextId} onRetry={onRetry} />
        </Footer>
      )}
    </>
  );
}
