import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row } from '@/components/ui';
import type { Grade } from '@/domain/word-game/gradeAnswer';
import type { RoundQuestion } from '@/domain/word-game/round';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { HearButton } from '../speech/HearButton';
import type { Speech } from '../speech/useSpeech';
import { useIsShortScreen } from './useIsShortScreen';

type Props = { question: RoundQuestion; grade: Grade; speech: Speech; onNext: () => void };

export function Feedback({ question, grade, speech, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { sentence, lifeline } = question;
  const tone = grade.correct ? 'right' : 'wrong';
  const earned = lifeline === 'none' ? 'earned' : 'earnedWithHelp';
  const title = t(`wordGame.feedback.${tone}`);
  const body = grade.correct
    ? t(`wordGame.feedback.${earned}`, { coins: grade.coins })
    : t('wordGame.feedback.toReview', { word: sentence.answer });
  useAnnouncement(`${title} ${body}`);

  const next = <Button label={t('common.next')} onPress={onNext} />;
  return (
    <>
      <Notice
        tone={tone}
        title={title}
        body={body}
        trailing={
          <Row>
            <HearButton sentence={sentence} speech={speech} />
            {isShortScreen && next}
          </Row>
        }
      />
      {!isShortScreen && next}
    </>
  );
}
