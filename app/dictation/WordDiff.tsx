import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACE, tint, TYPE } from '@/constants/theme';
import type { MarkedWord } from '@/domain/dictation/gradeDictation';
import { type LetterRun, nearMiss } from '@/domain/dictation/nearMiss';
import { withoutOuterMarks } from '@/domain/typed-text/splitWords';
import { themedStyles } from '@/hooks/useTheme';

// `t` is handed down: `useTranslation` is too slow to mount once for each word.
type WordProps = { text: string; t: TFunction };

/** The transcript as written. Each kind of mistake has its own line style and a note beneath. */
export const WordDiff = memo(function WordDiff({ words }: { words: MarkedWord[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const right = t('dictation.marks.right');
  return (
    <View style={styles.words}>
      {words.map((word, index) => {
        if (word.mark === 'wrong')
          return <WrongWord key={index} text={word.text} typed={word.typed} t={t} />;
        if (word.mark === 'missing') return <MissingWord key={index} text={word.text} t={t} />;
        if (word.mark === 'extra') return <ExtraWord key={index} text={word.text} t={t} />;
        return (
          <Text
            key={index}
            aria-label={`${word.text}: ${right}`}
            style={[styles.word, word.text.endsWith('-') && styles.joined]}
          >
            {word.text}
          </Text>
        );
      })}
    </View>
  );
});

/** A misspelling often sounds just like its word, so a screen reader is given the letters. */
function spelledOut(word: string): string {
  return Array.from(withoutOuterMarks(word)).join(' ');
}

function WrongWord({ text, typed, t }: WordProps & { typed: string }): ReactElement {
  const styles = useStyles();
  const letters = nearMiss(text, typed);
  const verdict = letters
    ? t('dictation.marks.misspelt', { letters: spelledOut(text), typed: spelledOut(typed) })
    : t('dictation.marks.wrong', { typed });
  return (
    <View accessible aria-label={`${text}: ${verdict}`} style={styles.mistake}>
      <Text style={[styles.word, styles.wrong]}>
        {letters ? <Letters runs={letters.expected} variant="heading" /> : text}
      </Text>
      <Text variant="caption" tone="wrong" numberOfLines={2} style={styles.struck}>
        {letters ? <Letters runs={letters.typed} variant="label" /> : typed}
      </Text>
    </View>
  );
}

function Letters({
  runs,
  variant,
}: {
  runs: LetterRun[];
  variant: 'heading' | 'label';
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      {runs.map(({ text, differs }, index) => {
        if (!differs) return text;
        return (
          <Text key={index} variant={variant} tone="wrong" style={styles.differing}>
            {text}
          </Text>
        );
      })}
    </>
  );
}

function MissingWord({ text, t }: WordProps): ReactElement {
  const styles = useStyles();
  const note = t('dictation.marks.missing');
  return (
    <View accessible aria-label={`${text}: ${note}`} style={styles.mistake}>
      <Text style={[styles.word, styles.missing]}>{text}</Text>
      <Text variant="caption" tone="reward">
        {note}
      </Text>
    </View>
  );
}

function ExtraWord({ text, t }: WordProps): ReactElement {
  const styles = useStyles();
  const note = t('dictation.marks.extra');
  return (
    <View accessible aria-label={`${text}: ${note}`} style={styles.mistake}>
      <Text tone="muted" numberOfLines={2} style={[styles.word, styles.struck]}>
        {text}
      </Text>
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.xs },
  // Every word has a border, so that boxed and plain ones stand on one line.
  word: {
    ...TYPE.heading,
    fontWeight: TYPE.body.fontWeight,
    maxWidth: '100%',
    padding: SPACE.xs,
    borderRadius: SPACE.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  // The halves of twenty-one are marked apart, and still read as one word.
  joined: { marginRight: -SPACE.md },
  mistake: { maxWidth: '100%', alignItems: 'center' },
  wrong: { borderColor: theme.wrong, backgroundColor: tint(theme.wrong) },
  missing: { borderColor: theme.reward, borderStyle: 'dashed' },
  struck: { maxWidth: '100%', textDecorationLine: 'line-through' },
  differing: { textDecorationLine: 'underline' },
}));
