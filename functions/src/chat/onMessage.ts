import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { FUNCTIONS_REGION } from '@/domain/callables';

import { readOne } from '../documents';
import { PUSH_SECRETS, sendPush } from '../push/sendPush';
import { pushMessage } from './pushMessage';
import { refreshThread } from './refreshThread';

export const onMessage = onDocumentCreated(
  {
    document: 'threads/{threadId}/messages/{messageId}',
    region: FUNCTIONS_REGION,
    retry: true,
    secrets: PUSH_SECRETS,
  },
  async ({ data, params }) => {
    const db = getFirestore();
    await refreshThread(db, params.threadId);
    const message = data && readOne('messages', data);
    if (message) await pushMessage(db, message, sendPush);
  },
);
