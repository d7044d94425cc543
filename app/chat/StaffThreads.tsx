import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, List, Loaded } from '@/components/ui';

import { OlderButton } from './OlderButton';
import { ThreadRow } from './ThreadRow';
import { useStaffThreads } from './useStaffThreads';

type Props = { emptyHint: string; emptyAction?: { label: string; onPress: () => void } };

export function StaffThreads({ emptyHint, emptyAction }: Props): ReactElement {
  const { t } = useTranslation();
  const paged = useStaffThreads();
  return (
    <Loaded from={paged}>
      {(threads) => (
        <List
          items={threads}
          renderRow={(thread) => <ThreadRow thread={thread} />}
          footer={<OlderButton older={paged.older} />}
          onEndReached={() => paged.older.load('scroll')}
          empty={
            <EmptyState
              illustration="chat"
              title={t('chat.noChats')}
              hint={emptyHint}
              action={emptyAction}
            />
          }
        />
      )}
    </Loaded>
  );
}
