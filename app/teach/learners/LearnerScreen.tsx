import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { PersonCard } from '@/components/PersonCard';
import { Badge, EmptyState, Header, Loaded, Screen, Scroll } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import type { User } from '@/domain/documents/people';
import { useClassLearners } from '@/hooks/useClassLearners';
import { useDates } from '@/hooks/useDates';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { LearnerLinks } from './LearnerLinks';
import { LearnerResults } from './LearnerResults';
import { PlacementButtons } from './PlacementButtons';

export function LearnerScreen({ route }: ScreenProps<'Learner'>): ReactElement {
  const { t } = useTranslation();
  const learners = useClassLearners();
  const learner = learners.data?.find(({ id }) => id === route.params.learnerId);
  const gone = (
    <EmptyState
      illustration="learners"
      title={t('teach.learner.gone')}
      hint={t('teach.learner.goneHint')}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('teach.learner.title')} subtitle={useClass().name}>
          {learner && <PlacementButtons learner={learner} />}
        </Header>
      }
    >
      <Loaded from={learners}>{() => (learner ? <Details learner={learner} /> : gone)}</Loaded>
    </Screen>
  );
}

function Details({ learner }: { learner: User }): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const activity = learner.lastActiveAt
    ? t('teach.learner.lastActive', { day: dates.relative(dates.dayOf(learner.lastActiveAt)) })
    : t('teach.learner.neverActive');
  return (
    <Scroll onRefresh={useRefreshScreen()}>
      <PersonCard person={learner}>
        <Badge tone="reward" icon="star" label={t('common.coins', { count: learner.coins })} />
        <Badge icon="time-outline" label={activity} />
      </PersonCard>
      <LearnerLinks learner={learner} />
      <LearnerResults learnerId={learner.id} />
    </Scroll>
  );
}
