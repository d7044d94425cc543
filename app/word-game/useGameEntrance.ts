import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/contexts/session';
import { offlineSentences, picturesOf } from '@/domain/word-game/offlineSentences';
import { isEnoughForRound } from '@/domain/word-game/selectSentences';
import { useOnline } from '@/hooks/useOnline';

import { useUnfinishedRound } from './round/useUnfinishedRound';
import { useAvailableSentences } from './useSentences';

/** `note` is null when a tap would simply start a new round. */
type Entrance = { note: string | null; enter: () => void };

/** For a tile that leads to the game. While there is signal, it fetches pictures for later rounds. */
export function useGameEntrance(): Entrance {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { media } = useSession();
  const online = useOnline();
  const available = useAvailableSentences().data;
  const unfinished = useUnfinishedRound('game');

  useEffect(() => {
    if (online && available) void media.keepAhead(picturesOf(offlineSentences(available)));
  }, [online, available, media]);

  function note(): string | null {
    if (unfinished) return t('wordGame.resume', { number: unfinished.slot + 1 });
    return available && !isEnoughForRound(available) ? t('wordGame.noQuestions') : null;
  }

  return { note: note(), enter: () => navigation.navigate('Round', { mode: 'game' }) };
}
