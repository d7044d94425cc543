import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CoinReward } from '@/components/Coins';
import { Button, Card, Column, ProgressRing, Row, Text } from '@/components/ui';
import { COINS_FOR_LESSON } from '@/domain/coins/rewards';
import { formatDuration } from '@/domain/duration';
import type { VideoRow } from '@/domain/videos/myVideos';
import { playedPercent, secondsStillNeeded, WATCHED_PCT } from '@/domain/videos/progress';
import { firstSkippedSecond } from '@/domain/videos/ranges';
import { useDates } from '@/hooks/useDates';

import type { LessonPlayer } from './lessonPlayer';

/** How much is played, how much more is needed, and a way to what was skipped. */
export function CompletionCard({
  player,
  row,
}: {
  player: LessonPlayer;
  row: VideoRow;
}): ReactElement {
  const { t } = useTranslation();
  const { played, positionSec } = useStore(player.log.timeline);
  const { watched, lesson } = row;
  const percent = Math.max(row.percent, playedPercent(played, lesson.durationSec));
  const time = formatDuration(secondsStillNeeded(played, lesson.durationSec));
  const skippedSec = firstSkippedSecond(played, positionSec);
  const offersSkipped = !watched && skippedSec !== null && Math.abs(positionSec - skippedSec) >= 1;

  function playFrom(seconds: number): void {
    player.seekTo(seconds);
    player.play();
  }

  return (
    <Card padding="md">
      <Row gap="md">
        <ProgressRing
          fraction={percent / 100}
          label={t('common.percent', { value: percent })}
          tone={watched ? 'right' : 'accent'}
        />
        <Column gap="none" fill>
          <Text variant="strong" tone={watched ? 'right' : 'text'}>
            {watched ? t('videos.watched') : t('videos.moreNeeded', { time })}
          </Text>
          <Text variant="caption" tone={row.due === 'overdue' ? 'wrong' : 'muted'}>
            <Deadline row={row} />
          </Text>
        </Column>
        <CoinReward coins={COINS_FOR_LESSON} />
      </Row>
      {offersSkipped && (
        <Button
          variant="secondary"
          icon="play-skip-back"
          label={t('videos.playSkipped')}
          onPress={() => playFrom(skippedSec)}
        />
      )}
    </Card>
  );
}

function Deadline({ row: { assignment, progress, due } }: { row: VideoRow }): string {
  const { t } = useTranslation();
  const { dayOf, relative, withWeekday } = useDates();
  if (progress?.completedAt)
    return t('videos.completedOn', { day: relative(dayOf(progress.completedAt)) });
  if (!assignment || due === 'beforeJoining') return t('videos.rule', { percent: WATCHED_PCT });
  if (due === 'overdue' || due === 'dueToday') return t(`common.dates.${due}`);
  return t('videos.due', { day: withWeekday(assignment.dueOn) });
}
