import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useInView } from '@/hooks/useInView';
import { showToast } from '@/hooks/useToast';

import { speakEnglish } from './speakEnglish';

/** `text` is what is being read aloud. Null, there and for `say`, is silence. */
export type Speech = { text: string | null; say: (text: string | null) => void };

/** Reads one English text at a time, and falls silent when the screen or the app is left. */
export function useSpeech(): Speech {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const inView = useInView();
  const [text, say] = useState<string | null>(null);
  if (!inView && text !== null) say(null);

  useEffect(() => {
    if (text === null) return;
    const reading = new AbortController();
    speakEnglish(text, reading.signal)
      .catch(reportError)
      .then((spoken) => {
        if (reading.signal.aborted) return;
        say(null);
        if (!spoken) showToast(t('wordGame.speech.noVoice'), 'wrong');
      });
    return () => reading.abort();
  }, [text, reportError, t]);

  return { text, say };
}
