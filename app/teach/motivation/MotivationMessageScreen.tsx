import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, Header, Loaded, Screen } from '@/components/ui';
import type { MotivationMessage } from '@/domain/documents/motivation';
import type { User } from '@/domain/documents/people';

import { MessageForm } from './MessageForm';
import { SentMessage } from './SentMessage';
import { useIsSent, useSchedule } from './useSchedule';

export function MotivationMessageScreen({ route }: ScreenProps<'MotivationMessage'>): ReactElement {
  const { t } = useTranslation();
  const { messageId } = route.params;
  const schedule = useSchedule();
  const learners = schedule.data?.learners;
  const message = schedule.data?.messages.find(({ id }) => id === messageId);

  if (learners && !messageId) return <MessageForm learners={learners} />;
  if (learners && message) return <SavedMessage message={message} learners={learners} />;
  return (
    <Screen header={<Header title={t('motivation.title')} />}>
      <Loaded from={schedule}>
        {() => (
          <EmptyState
            illustration="motivation"
            title={t('motivation.gone')}
            hint={t('motivation.goneHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** Once learners have a message, it can no longer be changed or deleted. */
function SavedMessage(props: { message: MotivationMessage; learners: User[] }): ReactElement {
  return useIsSent(props.message) ? <SentMessage {...props} /> : <MessageForm {...props} />;
}
