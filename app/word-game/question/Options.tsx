import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerOption, type OptionMark } from '@/components/AnswerOption';
import { Column } from '@/components/ui';
import type { RoundQuestion } from '@/domain/word-game/round';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AudienceBar } from './AudienceBar';
import { useIsShortScreen } from './useIsShortScreen';

type Props = { question: RoundQuestion; onPick: (word: string) => void };

function markOf(option: string, { sentence, picked }: RoundQuestion): OptionMark | undefined {
  if (picked === null) return undefined;
  if (option === sentence.answer) return 'correct';
  return option === picked ? 'wrong' : undefined;
}

export function Options({ question, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { options, audience, picked } = question;
  const votes = picked === null ? audience : null;
  const shares = votes?.map((value) => t('common.percent', { value }));
  useAnnouncement(shares?.map((share, index) => `${options[index]} ${share}`).join(', '));

  return (
    <Column role="radiogroup" gap={isShortScreen ? 'xs' : 'sm'}>
      {options.map((option, index) => (
        <AnswerOption
          key={index}
          index={index}
          text={option}
          mark={markOf(option, question)}
          note={shares?.[index]}
          backdrop={votes && <AudienceBar percent={votes[index] ?? 0} />}
          disabled={picked !== null}
          onPress={() => onPick(option)}
        />
      ))}
    </Column>
  );
}
