import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Footer, Scroll, SectionTitle } from '@/components/ui';
import { useAfterFirstDraw } from '@/hooks/useAfterFirstDraw';
import { useClipPlayer } from '@/hooks/useClipPlayer';

import { PlayerCard } from '../clips/PlayerCard';
import { ResultButtons } from '../clips/ResultButtons';
import { ScoreCard } from '../clips/ScoreCard';
import { AttemptsRow } from './AttemptsRow';
import type { CheckedDictation } from './DictationExercise';
import type { DictationClip } from './useDictationClips';
import { WordDiff } from './WordDiff';

const WORDS_IN_VIEW = 24;

type Props = CheckedDictation & { clip: DictationClip; onRetry: () => void };

export function DictationResult({ clip, attempt, grade, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const player = useClipPlayer();
  // The score and the first screenful of words are drawn first, and the rest just after.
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
        {whole && (
          <PlayerCard player={player} source={clip.item.audioUrl} title={t('clips.listenAgain')} />
        )}
        {whole && clip.attempts.length > 1 && <AttemptsRow clip={clip} />}
      </Scroll>
      <Footer>
        <ResultButtons nextId={clip.nextId} onRetry={onRetry} />
      </Footer>
    </>
  );
}
