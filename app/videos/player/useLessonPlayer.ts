import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { COINS_FOR_LESSON } from '@/domain/coins/rewards';
import type { Lesson } from '@/domain/documents/videos';
import type { VideoRow } from '@/domain/videos/myVideos';
import { useShowError } from '@/hooks/useErrors';
import { useInView } from '@/hooks/useInView';
import { useOnline } from '@/hooks/useOnline';
import { showToast } from '@/hooks/useToast';

import { LessonPlayer } from './lessonPlayer';
import { type Watch, type WatchKeeper, WatchLog } from './watchLog';

const KEEP_NOTHING: WatchKeeper = { store: async () => true, sendNow: () => undefined };

/** A player for the video that the lesson had at mount. A teacher's preview is not `tracked`. */
export function useLessonPlayer(
  { lesson, progress }: VideoRow,
  { tracked }: { tracked: boolean },
): LessonPlayer {
  const { reportError } = useServices();
  const { media, queryClient } = useSession();
  const inView = useInView();
  const online = useOnline();
  const keeper = useOutboxKeeper(lesson);
  const [player] = useState(() => {
    const log = new WatchLog(lesson.durationSec, tracked ? keeper : KEEP_NOTHING);
    return new LessonPlayer(lesson, log, media, reportError);
  });
  const hasFailed = useStore(player.state, ({ phase }) => phase === 'failed');

  useEffect(() => {
    void player.load({ playing: true });
    return () => player.close();
  }, [player]);

  useEffect(() => {
    if (progress) player.resumeFrom(progress);
  }, [player, progress]);

  useEffect(() => {
    // Android's fullscreen is another activity, so the app seems left. That one pauses by itself.
    if (!inView && !player.state.getState().fullscreen) player.pause();
  }, [inView, player]);

  useEffect(() => {
    if (online && player.state.getState().phase === 'failed') void player.load({ playing: false });
  }, [online, player]);

  useEffect(() => {
    // No retry can load a file that went when the teacher replaced the video or deleted the lesson.
    if (hasFailed) void queryClient.invalidateQueries({ queryKey: ['lessons'] });
  }, [hasFailed, queryClient]);

  return player;
}

function useOutboxKeeper({ id: lessonId, videoUrl }: Lesson): WatchKeeper {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showError = useShowError();

  async function store({ completes, ...played }: Watch): Promise<boolean> {
    const coins = completes ? COINS_FOR_LESSON : 0;
    try {
      await outbox.add({ kind: 'watch', lessonId, videoUrl, ...played }, { coins, canWait: true });
    } catch (error) {
      showError(error);
      return false;
    }
    if (completes) showToast(t('videos.completed', { coins }), 'reward');
    return true;
  }

  return { store, sendNow: () => void outbox.sendNow() };
}
