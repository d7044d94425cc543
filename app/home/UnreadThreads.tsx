import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Loaded, Notice, SectionTitle, UnreadCount } from '@/components/ui';

import { ThreadRow } from '../chat/ThreadRow';
import { useUnreadCount } from '../chat/useUnreadCount';
import { useUnreadThreads } from '../chat/useUnreadThreads';

export function UnreadThreads({ most = Infinity }: { most?: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <SectionTitle title={t('home.unread')} trailing={<UnreadCount count={useUnreadCount()} />} />
      <Loaded compact from={useUnreadThreads()}>
        {(threads) => (
          <>
            {threads.length === 0 && (
              <Notice tone="right" icon="checkmark-circle" title={t('home.noUnread')} />
            )}
            {threads.slice(0, most).map((thread) => (
              <ThreadRow key={thread.id} thread={thread} />
            ))}
            {threads.length > most && (
              <Button
                variant="quiet"
                label={t('home.allChats')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Chat' })}
              />
            )}
          </>
        )}
      </Loaded>
    </Column>
  );
}
