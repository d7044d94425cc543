import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassSwitcher } from '@/app/teach/classes/ClassSwitcher';
import {
  Avatar,
  EmptyState,
  Header,
  List,
  ListRow,
  Loaded,
  Screen,
  SearchField,
} from '@/components/ui';
import { useUser } from '@/contexts/session';
import { newTeacherThread } from '@/domain/chat/newThreads';
import { searchFor } from '@/domain/names';
import { useClassLearners } from '@/hooks/useClassLearners';

import { useOpenThread } from './useThread';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const teacher = useUser();
  const openThread = useOpenThread();
  const [typed, setTyped] = useState('');
  const matches = searchFor(typed);
  return (
    <Screen
      header={
        <Header title={t('chat.writeTo')}>
          <ClassSwitcher />
        </Header>
      }
    >
      <SearchField label={t('chat.searchLearners')} value={typed} onChange={setTyped} />
      <Loaded from={useClassLearners()}>
        {(learners) => (
          <List
            items={learners.filter(({ displayName }) => matches(displayName))}
            renderRow={(learner) => (
              <ListRow
                title={learner.displayName}
                leading={<Avatar name={learner.displayName} />}
                onPress={() => openThread(newTeacherThread(learner, teacher))}
              />
            )}
            empty={
              learners.length > 0 ? (
                <EmptyState title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
              ) : (
                <EmptyState
                  illustration="learners"
                  title={t('chat.noLearners')}
                  hint={t('chat.noLearnersHint')}
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
