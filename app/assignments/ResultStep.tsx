import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinReward } from '@/components/Coins';
import {
  Button,
  Card,
  Column,
  Header,
  ProgressRing,
  Row,
  Screen,
  Scroll,
  SectionTitle,
  Text,
} from '@/components/ui';
import { coinsForAssignment } from '@/domain/coins/rewards';
import type { Submission } from '@/domain/documents/study';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useClipPlayer } from '@/hooks/useClipPlayer';

import { AnswerAudio } from './AnswerAudio';
import { CorrectAnswer, MarkedAnswers, type MarkedWork } from './MarkedAnswers';
import { SubmittedBadge } from './WorkBadge';

export function ResultStep({ assignment, submission }: MarkedWork): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useClipPlayer();
  return (
    <Screen
      header={<Header title={t('assignments.result.title')} leave="close" />}
      footer={
        <Button
          label={t('assignments.result.home')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      }
    >
      <Scroll>
        <Score submission={submission} />
        <SectionTitle title={assignment.title} />
        <MarkedAnswers
          assignment={assignment}
          submission={submission}
          givenLabel={t('assignments.yourAnswer')}
          renderKey={(mark, number) => (
            <>
              <CorrectAnswer answer={mark.answer} />
              <AnswerAudio player={player} clips={mark} number={number} />
            </>
          )}
        />
      </Scroll>
    </Screen>
  );
}

function Score({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation();
  const { scorePct, marks, late } = submission;
  const coins = coinsForAssignment(scorePct);
  const percent = t('common.percent', { value: scorePct });
  const summary = t('assignments.result.summary', {
    right: marks.filter(({ correct }) => correct).length,
    total: marks.length,
  });

  useAnnouncement(`${percent}. ${summary}`);

  return (
    <Card>
      <Row gap="lg">
        <ProgressRing size="large" tone="right" fraction={scorePct / 100} label={percent} />
        <Column gap="sm" fill>
          <Text variant="heading">{summary}</Text>
          <Row wrap>
            <SubmittedBadge late={late} />
            {coins > 0 && <CoinReward coins={coins} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
