import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isEnoughForRound } from '@/domain/word-game/selectSentences';

import { useUnfinishedRound } from './round/useUnfinishedRound';
import { useGameAhead } from './useGameAhead';
import { useAvailableSentences } from './useSentences';

/** `note` is null when a tap would simply start a new round. */
type Entrance = { note: string | null; enter: () => void };

/** For a tile that leads to the game. */
export function useGameEntrance(): Entrance {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const available = useAvailableSentences();
  const unfinished = useUnfinishedRound('game');
  useGameAhead(available);

  function note(): string | null {
    if (unfinished) return t('wordGame.resume', { number: unfinished.slot + 1 });
    return available.data && !isEnoughForRound(available.data) ? t('wordGame.noQuestions') : null;
  }

  return { note: note(), enter: () => navigation.navigate('Round', { mode: 'game' }) };
}
