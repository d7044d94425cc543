import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, ListRow, Text } from '@/components/ui';
import { useSession } from '@/contexts/session';
import type { User } from '@/domain/documents/people';
import { teacherThreadId } from '@/domain/ids';

import { PageAndLevelSheet } from './PageAndLevelSheet';

export function LearnerLinks({ learner }: { learner: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadId = teacherThreadId(learner.id, useSession().uid);
  const [editing, setEditing] = useState(false);
  return (
    <Column gap="sm">
      <ListRow
        title={t('teach.pageAndLevel.summary', { page: learner.currentPage, level: learner.level })}
        leading={<Icon name="book-outline" tone="accent" />}
        trailing={
          <Text variant="label" tone="accent">
            {t('common.edit')}
          </Text>
        }
        onPress={() => setEditing(true)}
      />
      <ListRow
        title={t('teach.learner.videos')}
        leading={<Icon name="play-circle-outline" tone="accent" />}
        onPress={() => navigation.navigate('VideoHistory', { learnerId: learner.id })}
      />
      <ListRow
        title={t('teach.learner.message')}
        leading={<Icon name="chatbubble-outline" tone="accent" />}
        onPress={() => navigation.navigate('Thread', { threadId })}
      />
      {editing && <PageAndLevelSheet learner={learner} onClose={() => setEditing(false)} />}
    </Column>
  );
}
