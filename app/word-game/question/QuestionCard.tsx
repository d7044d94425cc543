import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Picture } from '@/components/Picture';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { usePicture } from '@/hooks/usePicture';
import type { MediaSource } from '@/services/media';

import { GapSentence } from '../GapSentence';

const LOWEST_PICTURE = 40;
const WIDEST_PICTURE_RATIO = 2.4;
const LONG_SENTENCE_CHARACTERS = 60;

type Props = {
  sentence: { text: string; meaningTr: string; imageUrl: MediaSource | null };
  /** Fills the gap. */
  word: string | null;
  place: { caption: string; page: number | string } | null;
  style?: StyleProp<ViewStyle>;
};

export function QuestionCard({ sentence, word, place, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, meaningTr, imageUrl } = sentence;
  const isLong = text.length > LONG_SENTENCE_CHARACTERS;
  const wordsOnly = usePicture(imageUrl).missing;
  const usualSize = wordsOnly ? 'title' : 'heading';
  return (
    <Card padding="md" style={[styles.card, style]}>
      <View style={styles.content}>
        {!wordsOnly && <YieldingPicture source={imageUrl} />}
        {place && (
          <Row spread>
            <Text variant="caption" tone="muted">
              {place.caption}
            </Text>
            <Badge
              tone="accent"
              icon="book-outline"
              label={t('common.page', { page: place.page })}
            />
          </Row>
        )}
        <Column gap="xs" style={wordsOnly && styles.content}>
          <GapSentence
            variant={isLong ? 'strong' : usualSize}
            centered={wordsOnly}
            text={text}
            word={word}
          />
          <Text
            variant={isLong ? 'caption' : 'body'}
            tone="muted"
            centered={wordsOnly}
            accessibilityLanguage="tr"
          >
            {meaningTr}
          </Text>
        </Column>
      </View>
    </Card>
  );
}

/** Takes the height that the words leave over, and goes when that is too little to make it out. */
const YieldingPicture = memo(function YieldingPicture({
  source,
}: {
  source: MediaSource | null;
}): ReactElement {
  const { t } = useTranslation();
  const [height, setHeight] = useState(LOWEST_PICTURE);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {height >= LOWEST_PICTURE && (
        <Picture
          source={source}
          label={t('wordGame.picture')}
          style={[styles.picture, { maxWidth: height * WIDEST_PICTURE_RATIO }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs },
  room: { flexGrow: 1, alignItems: 'center', marginBottom: SPACE.xs },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
