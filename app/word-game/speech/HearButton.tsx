import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import type { Sentence } from '@/domain/documents/wordGame';
import { fillGap } from '@/domain/sentences/gap';

import type { Speech } from './useSpeech';

type Props = { sentence: Sentence; speech: Speech };

/** Reads the whole sentence aloud. The reading ends when the button leaves the screen. */
export function HearButton({ sentence, speech: { text, say } }: Props): ReactElement {
  const { t } = useTranslation();
  const whole = fillGap(sentence.text, sentence.answer);
  const speaking = text === whole;
  const stopReading = useEffectEvent(() => {
    if (speaking) say(null);
  });
  useEffect(() => () => stopReading(), []);
  return (
    <IconButton
      icon={speaking ? 'stop' : 'volume-high'}
      label={t(speaking ? 'wordGame.speech.stop' : 'wordGame.speech.hear')}
      onPress={() => say(speaking ? null : whole)}
    />
  );
}
