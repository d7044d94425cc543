import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassSwitcher } from '@/app/teach/classes/ClassSwitcher';
import { NoLearners } from '@/app/teach/learners/NoLearners';
import { SearchableLearners } from '@/app/teach/learners/SearchableLearners';
import { Avatar, Header, ListRow, Loaded, Screen } from '@/components/ui';
import { useUser } from '@/contexts/session';
import { newTeacherThread } from '@/domain/chat/newThreads';
import { useClassLearners } from '@/hooks/useClassLearners';

import { useOpenThread } from './useThread';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const teacher = useUser();
  const openThread = useOpenThread();
  return (
    <Screen
      header={
        <Header title={t('chat.writeTo')}>
          <ClassSwitcher />
        </Header>
      }
    >
      <Loaded from={useClassLearners()}>
        {(learners) => (
          <SearchableLearners
            learners={learners}
            renderRow={(learner) => (
              <ListRow
                title={learner.displayName}
                leading={<Avatar name={learner.displayName} />}
                onPress={() => openThread(newTeacherThread(learner, teacher))}
              />
            )}
            empty={<NoLearners />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
