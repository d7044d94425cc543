import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayedParts } from '@/app/videos/PlayedParts';
import { Badge, type BadgeProps, Column, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { TrackingRow } from '@/domain/videos/tracking';
import { useDates } from '@/hooks/useDates';
import { themedStyles } from '@/hooks/useTheme';

export const STANDING_LOOKS: Record<TrackingRow['standing'], Omit<BadgeProps, 'label'>> = {
  notStarted: { tone: 'muted' },
  started: { tone: 'accent', icon: 'play' },
  onTime: { tone: 'right', icon: 'checkmark-circle' },
  late: { tone: 'reward', icon: 'time' },
  joinedLater: { tone: 'muted' },
};

type Props = { row: TrackingRow; title: string; caption?: string; leading?: ReactNode };

/** How a learner stands on an assignment, above the parts that they played. */
export function StandingRow({ row, title, caption, leading }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const look = STANDING_LOOKS[row.standing];
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md">
        {leading}
        <Column gap="none" fill>
          <Row>
            <Text variant="strong" numberOfLines={2} fill>
              {title}
            </Text>
            <Badge {...look} label={t(`tracking.standings.${row.standing}`)} />
          </Row>
          {caption ? (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
          <LastPlayed row={row} />
        </Column>
      </Row>
      <PlayedParts
        ranges={row.progress?.ranges}
        durationSec={row.lesson.durationSec}
        tone={look.tone}
      />
    </Column>
  );
}

function LastPlayed({
  row: { progress, watched, percent, standing },
}: {
  row: TrackingRow;
}): ReactElement | null {
  const { t } = useTranslation();
  const { dayOf, relative } = useDates();
  const at = progress?.completedAt ?? progress?.lastWatchedAt;
  // A seek alone stores a time too.
  if (!at || standing === 'notStarted') return null;
  const day = relative(dayOf(at));
  return (
    <Text variant="caption" tone="muted">
      {t('common.percent', { value: percent })} ·{' '}
      {t(watched ? 'videos.completedOn' : 'tracking.lastWatched', { day })}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
}));
