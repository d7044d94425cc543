import { useTranslation } from 'react-i18next';

import { useUser } from '@/contexts/session';
import type { Thread } from '@/domain/documents/chat';

/** A thread goes by the name of its other side. */
export function useThreadName(thread: Thread): string {
  const { t } = useTranslation();
  if (useUser().id !== thread.learnerId) return thread.learnerName;
  return thread.teacherName ?? t('chat.support');
}
