import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueBadge } from '@/components/DueBadge';
import { Badge, Row } from '@/components/ui';
import type { VideoRow } from '@/domain/videos/myVideos';

export function VideoBadges({ row }: { row: VideoRow }): ReactElement {
  const { t } = useTranslation();
  const { assignment, watched, due, late, saved } = row;
  const isOwed = assignment !== null && due !== null && due !== 'beforeJoining';
  return (
    <Row gap="xs" wrap>
      {watched ? (
        <Badge tone="right" icon="checkmark-circle" label={t('videos.watched')} />
      ) : (
        <Badge icon="ellipse-outline" label={t('videos.unwatched')} />
      )}
      {isOwed && <DueBadge dueOn={assignment.dueOn} />}
      {late && <Badge tone="reward" icon="time-outline" label={t('videos.late')} />}
      {saved && <Badge tone="accent" icon="bookmark" label={t('videos.saved')} />}
    </Row>
  );
}
