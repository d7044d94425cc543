import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { Loadable } from '@/hooks/loadable';
import { useFetched } from '@/hooks/useFetched';
import { catchUp } from '@/services/queries';

import { MissingScreen } from './MissingScreen';

type Props = { lessonId: string; videos: Loadable<unknown> };

/** Asks the server before it calls a lesson gone: it may only be newer than the phone's copy. */
export function MissingLesson({ lessonId, videos }: Props): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const classId = useClass().id;
  const check = useFetched(['lessons', 'missing', lessonId], () =>
    catchUp(session, 'lessons', { classId }).then(() => null),
  );
  const from = videos.data ? check : videos;
  return (
    <MissingScreen id={lessonId} title={t('videos.lesson')} from={from} gone={t('videos.gone')} />
  );
}
