import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, type IconName, Tappable, Text } from '@/components/ui';
import { RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { MusicStatus } from './musicPlayer';

const NOTES = {
  off: null,
  loading: { icon: 'cloud-download-outline', text: 'common.loading', tone: 'muted' },
  ready: { icon: 'stats-chart', text: 'music.playing', tone: 'muted' },
  failed: { icon: 'refresh', text: 'common.media.failed', tone: 'wrong' },
} as const;

type Props = {
  icon: IconName;
  title: string;
  duration?: string;
  chosen: boolean;
  status?: MusicStatus;
  onPress: () => void;
};

export function MusicChoice({
  icon,
  title,
  duration,
  chosen,
  status = 'off',
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const note = NOTES[status];
  const tone = chosen ? 'accent' : 'text';
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, chosen && styles.chosen]}
    >
      <Icon name={note?.icon ?? icon} tone={tone} />
      <Column gap="none" fill>
        <Text variant="strong" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {note && (
          <Text variant="caption" tone={note.tone} aria-live="polite">
            {t(note.text)}
          </Text>
        )}
      </Column>
      <Text variant="label" tone="muted">
        {duration}
      </Text>
      <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  choice: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  chosen: { borderColor: theme.accent, backgroundColor: tint(theme.accent) },
}));
