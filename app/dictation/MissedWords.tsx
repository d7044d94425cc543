import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import type { MissedWord } from '@/domain/dictation/mostMissedWords';

const MOST_SHOWN = 20;

export function MissedWords({ words }: { words: MissedWord[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      {words.slice(0, MOST_SHOWN).map(({ word, misses, occurrences, typedMost }) => (
        <Column key={word} accessible gap="xs">
          <Row>
            <Text variant="subheading" fill>
              {word}
            </Text>
            <Text variant="label" tone="wrong">
              {t('dictation.missed.count', { misses, occurrences })}
            </Text>
          </Row>
          <ProgressBar tone="wrong" fraction={misses / occurrences} />
          <Text variant="caption" tone="muted">
            {typedMost === null
              ? t('dictation.missed.leftOut')
              : t('dictation.missed.typedAs', { typed: typedMost })}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
