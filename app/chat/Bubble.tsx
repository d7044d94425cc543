import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export const BUBBLE_PICTURE = { width: 220, height: 165 } as const;

type Props = { own: boolean; body: string; footnote: string; picture?: ReactNode };

export function Bubble({ own, body, footnote, picture }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={[styles.bubble, own ? styles.own : styles.theirs]}>
      {picture}
      {body !== '' && (
        <Text
          selectable
          tone={own ? 'onAccent' : 'text'}
          aria-label={own ? `${t('chat.you')}: ${body}` : undefined}
        >
          {body}
        </Text>
      )}
      {footnote !== '' && (
        <Text variant="caption" tone={own ? 'onAccent' : 'muted'} style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    borderColor: theme.accent,
    backgroundColor: theme.accent,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACE.xs,
    borderColor: theme.line,
    backgroundColor: theme.card[0],
  },
  footnote: { alignSelf: 'flex-end' },
}));
