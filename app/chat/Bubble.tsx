import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import type { Author } from '@/domain/chat/sides';
import { themedStyles } from '@/hooks/useTheme';

export const BUBBLE_PICTURE = { width: 220, height: 165 } as const;

type Props = { author: Author; body: string; footnote: string; picture?: ReactNode };

export function Bubble({ author, body, footnote, picture }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const own = author === 'you';
  return (
    <Column gap="xs" style={[styles.bubble, styles[author]]}>
      {author === 'colleague' && (
        <Text variant="label" tone="accent">
          {t('chat.authors.colleague')}
        </Text>
      )}
      {picture}
      {body !== '' && (
        <Text
          selectable
          tone={own ? 'onAccent' : 'text'}
          aria-label={own ? `${t('chat.authors.you')}: ${body}` : undefined}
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
  you: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    borderColor: theme.accent,
    backgroundColor: theme.accent,
  },
  colleague: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    borderColor: theme.line,
    backgroundColor: tint(theme.accent),
  },
  otherSide: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACE.xs,
    borderColor: theme.line,
    backgroundColor: theme.card[0],
  },
  footnote: { alignSelf: 'flex-end' },
}));
