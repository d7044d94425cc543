import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClass } from '@/contexts/classes';
import type { Loadable } from '@/hooks/loadable';
import { useSearchFor } from '@/hooks/useSearchFor';

import { MissingScreen } from './MissingScreen';

type Props = { lessonId: string; videos: Loadable<unknown> };

/** Asks the server before it calls a lesson gone: it may only be newer than the phone's copy. */
export function MissingLesson({ lessonId, videos }: Props): ReactElement {
  const { t } = useTranslation();
  const search = useSearchFor('lessons', { classId: useClass().id }, lessonId);
  const from = videos.data ? search : videos;
  return (
    <MissingScreen id={lessonId} title={t('videos.lesson')} from={from} gone={t('videos.gone')} />
  );
}
