import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { countGaps, fillGap, GAP, splitAtGap } from '@/domain/sentences/gap';

type Props = {
  text: string;
  /** Null leaves the gap open. */
  word: string | null;
  variant: 'title' | 'heading' | 'strong';
  centered?: boolean;
};

export function GapSentence({ text, word, variant, centered }: Props): ReactElement {
  const { t } = useTranslation();
  const { before, after } = splitAtGap(text);
  return (
    <Text
      variant={variant}
      centered={centered}
      accessibilityLanguage="en"
      aria-label={fillGap(text, word ?? t('wordGame.gap'))}
    >
      {before}
      {countGaps(text) > 0 && (
        <Text
          variant={variant}
          tone={word ? 'right' : 'accent'}
          style={word !== null && styles.filled}
        >
          {word ?? GAP.repeat(2)}
        </Text>
      )}
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({ filled: { textDecorationLine: 'underline' } });
