import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinCounter } from '@/components/Coins';
import { Header, LargeTile, Screen, Scroll, TileRow } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { DictationTile } from '../dictation/DictationTile';
import { ListeningTile } from '../listening/ListeningTile';
import { useWordsToReview } from '../word-game/review/useWordsToReview';
import { useGameEntrance } from '../word-game/useGameEntrance';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={t('common.tabs.Practice')} leave="none">
          <CoinCounter />
        </Header>
      }
    >
      <Scroll onRefresh={useRefreshScreen()}>
        <TileRow>
          <WordGameTile />
          <ReviewTile />
        </TileRow>
        <TileRow>
          <ListeningTile />
          <DictationTile />
        </TileRow>
      </Scroll>
    </Screen>
  );
}

function WordGameTile(): ReactElement {
  const { t } = useTranslation();
  const { currentPage } = useUser();
  const { note, enter } = useGameEntrance();
  return (
    <LargeTile
      illustration="wordGame"
      title={t('practice.wordGame')}
      caption={note ?? t('practice.upToPage', { page: currentPage })}
      onPress={enter}
    />
  );
}

function ReviewTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: words, error } = useWordsToReview();

  function caption(): string {
    if (!words) return t(error ? 'common.loadFailed' : 'common.loading');
    if (words.length === 0) return t('wordGame.review.none');
    return t('wordGame.review.words', { count: words.length });
  }

  return (
    <LargeTile
      illustration="review"
      title={t('practice.review')}
      caption={caption()}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
