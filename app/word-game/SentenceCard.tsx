import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Sentence } from '@/domain/documents/wordGame';

import { GapSentence } from './GapSentence';

type Props = {
  sentence: Pick<Sentence, 'text' | 'answer' | 'meaningTr'>;
  trailing?: ReactNode;
  /** Badges, shown under the meaning. */
  children?: ReactNode;
  onPress?: () => void;
};

/** A sentence in a list, with its answer in the gap and its meaning. */
export function SentenceCard({ sentence, trailing, children, onPress }: Props): ReactElement {
  return (
    <Card padding="md" onPress={onPress}>
      <Row style={styles.content}>
        <Column gap="xs" fill>
          <GapSentence variant="strong" text={sentence.text} word={sentence.answer} />
          <Text variant="caption" tone="muted" accessibilityLanguage="tr">
            {sentence.meaningTr}
          </Text>
          {children ? (
            <Row gap="xs" wrap>
              {children}
            </Row>
          ) : null}
        </Column>
        {trailing}
        {onPress && <Icon name="chevron-forward" tone="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.xs } });
