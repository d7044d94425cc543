import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration, ListRow, Screen, Scroll, Tile, TileRow } from '@/components/ui';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { ClassSwitcher } from '../teach/classes/ClassSwitcher';
import { useUnlinkedLearners } from '../teach/learners/useUnlinkedLearners';
import { DueWorkList } from './DueWorkList';
import { HomeHeader } from './HomeHeader';
import { UnreadThreads } from './UnreadThreads';

const MOST_THREADS = 3;

export function TeacherHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <HomeHeader>
          <ClassSwitcher />
        </HomeHeader>
      }
    >
      <Scroll onRefresh={useRefreshScreen()}>
        <WaitingLearners />
        <UnreadThreads most={MOST_THREADS} />
        <DueWorkList />
        <TileRow>
          <Tile
            illustration="learners"
            title={t('home.myClass')}
            caption={t('teach.hints.Learners')}
            onPress={() => navigation.navigate('Learners')}
          />
          <Tile
            illustration="trophy"
            title={t('leaderboard.ranking')}
            caption={t('home.rankingHint')}
            onPress={() => navigation.navigate('Leaderboard')}
          />
        </TileRow>
        <NotificationPrompt />
      </Scroll>
    </Screen>
  );
}

function WaitingLearners(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useUnlinkedLearners('waiting').data ?? [];
  if (waiting.length === 0) return null;
  return (
    <ListRow
      title={t('home.waiting', { count: waiting.length })}
      subtitle={t('home.waitingHint')}
      leading={<Illustration name="waiting" />}
      onPress={() => navigation.navigate('Learners', { group: 'waiting' })}
    />
  );
}
