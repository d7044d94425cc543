import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/contexts/session';
import { askToConfirm } from '@/hooks/useConfirmation';
import { useTask } from '@/hooks/useTask';
import type { UnsentMessage } from '@/services/chat/unsentMessages';
import { requireConnection } from '@/services/connection';
import type { LocalFile } from '@/services/types';

import { useIsSending } from './useMessages';

type Delivery = {
  picture: LocalFile | null;
  sending: boolean;
  canDiscard: boolean;
  retry: () => void;
  discard: () => void;
};

/** How an unsent message is doing, and what its writer can do about it. */
export function useDelivery(message: UnsentMessage): Delivery {
  const { t } = useTranslation();
  const { chatOutbox } = useSession();
  const sending = useIsSending(message.threadId);
  const progress = useStore(chatOutbox.state, ({ byThread }) => byThread[message.threadId]);
  const { data: picture = null } = useQuery({
    queryKey: ['unsentPicture', message.clientId],
    queryFn: () => chatOutbox.pictureOf(message),
    gcTime: 0,
  });

  const retry = useTask(async () => {
    requireConnection();
    await chatOutbox.sendNow();
    const failure = chatOutbox.state.getState().byThread[message.threadId]?.failure;
    if (failure) throw failure;
  });

  const discard = useTask(async () => {
    const question = { ...t('chat.discard', { returnObjects: true }), destructive: true };
    if (await askToConfirm(question)) await chatOutbox.discard(message.clientId);
  });

  return {
    picture,
    sending,
    canDiscard: progress?.writingId !== message.clientId,
    retry: retry.run,
    discard: discard.run,
  };
}
