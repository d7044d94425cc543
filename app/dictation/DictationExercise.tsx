import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldError, Footer, Scroll } from '@/components/ui';
import {
  dictationDraftKey,
  dictationDraftSchema,
  draftAfterPlay,
  NEW_DRAFT,
  playsUsed,
  replaysLeft,
} from '@/domain/dictation/draft';
import { type DictationGrade, gradeDictationItem } from '@/domain/dictation/gradeDictation';
import { LIMITS } from '@/domain/limits';
import { useStored } from '@/hooks/useStored';

import { type SavedAttempt, useSaveAttempt } from '../clips/useSaveAttempt';
import { AttemptsRow } from './AttemptsRow';
import { CountedPlayer } from './CountedPlayer';
import { TypingBox } from './TypingBox';
import type { DictationClip } from './useDictationClips';

export type CheckedDictation = { attempt: SavedAttempt; grade: DictationGrade };

type Props = { clip: DictationClip; onChecked: (checked: CheckedDictation) => void };

export function DictationExercise({ clip, onChecked }: Props): ReactElement {
  const { t } = useTranslation();
  const { item } = clip;
  const saveAttempt = useSaveAttempt(clip);
  const [draft, setDraft] = useStored(dictationDraftKey(item.id), dictationDraftSchema, NEW_DRAFT);
  const { typed } = draft;
  const plays = playsUsed(draft, item.audioUrl);
  const tooLong = typed.length > LIMITS.typedCharacters;
  // Someone who caught nothing in all their plays may still see the answer.
  const tooEarly = typed.trim() === '' && replaysLeft(plays) > 0;

  async function check(): Promise<void> {
    const grade = gradeDictationItem(item, typed);
    const attempt = await saveAttempt(
      { kind: 'dictation', itemId: item.id, typed },
      grade.accuracyPct,
    );
    if (!attempt) return;
    setDraft(NEW_DRAFT);
    onChecked({ attempt, grade });
  }

  return (
    <>
      <CountedPlayer
        clip={clip}
        plays={plays}
        onPlay={() => setDraft(draftAfterPlay(draft, item.audioUrl))}
      />
      <Scroll>
        <TypingBox
          value={typed}
          invalid={tooLong}
          onChange={(text) => setDraft({ ...draft, typed: text })}
        />
        {/* Earlier attempts show the transcript, so they are put away once this one has begun. */}
        {plays === 0 && clip.attempts.length > 0 && <AttemptsRow clip={clip} />}
      </Scroll>
      <Footer>
        {tooLong && (
          <FieldError text={t('errors.field.tooLong', { limit: LIMITS.typedCharacters })} />
        )}
        <Button label={t('clips.check')} disabled={tooEarly || tooLong} onPress={check} />
      </Footer>
    </>
  );
}
