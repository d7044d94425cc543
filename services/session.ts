import { focusManager, onlineManager } from '@tanstack/react-query';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

import type { Action } from '@/domain/actions';
import type { SyncReply } from '@/domain/callables';
import type { MirroredName } from '@/domain/collections';

import { ChatOutbox } from './chat/chatOutbox';
import { connectMessages } from './chat/messageServer';
import { Database } from './database';
import { Media } from './media';
import { newId } from './newId';
import { Outbox } from './outbox';
import { catchUp, createQueryClient, type Sources } from './queries';
import { type CallServer, connectServer } from './server';
import { dropCacheOfOtherBuilds } from './staleCaches';
import { openStorage } from './storage';
import type { Services } from './types';

/** All that belongs to one signed-in person. The next person gets another. */
export type Session = Sources & {
  uid: string;
  callServer: CallServer;
  outbox: Outbox;
  chatOutbox: ChatOutbox;
  media: Media;
  signOut: () => Promise<void>;
  close: () => void;
};

const RECORDS_OF_ACTION: Record<Action['kind'], MirroredName> = {
  answer: 'wrongWords',
  watch: 'lessonProgress',
  bookmark: 'lessonProgress',
  dictation: 'practiceResults',
  listening: 'practiceResults',
  draft: 'submissions',
};

export async function openSession(
  uid: string,
  services: Services,
  signOut: Session['signOut'],
): Promise<Session> {
  const { firebase, files, reportError } = services;
  const storage = await openStorage(`users/${uid}`, reportError);
  await dropCacheOfOtherBuilds(storage, `${nativeApplicationVersion} (${nativeBuildVersion})`);
  const database = new Database(firebase.db, reportError);
  const sources = { storage, database, queryClient: createQueryClient(reportError) };
  const callServer = connectServer(firebase.functions);

  // Screens lay waiting actions over the server's records, so the records arrive before the actions go.
  async function send(actions: Action[]): Promise<SyncReply> {
    const reply = await callServer('sync', { userId: uid, actions });
    const changed = new Set(actions.map(({ kind }) => RECORDS_OF_ACTION[kind]));
    await Promise.all([...changed].map((name) => catchUp(sources, name, { userId: uid })));
    return reply;
  }

  const outbox = new Outbox({ storage, send, newId, reportError });
  const media = new Media(uid, services);
  const server = connectMessages(database, uid);
  const chatOutbox = new ChatOutbox({ storage, files, media, server, newId, reportError });

  function sendIf(ready: boolean): void {
    if (!ready) return;
    void outbox.sendNow();
    void chatOutbox.sendNow();
  }
  const stopOnReconnect = onlineManager.subscribe(sendIf);
  const stopOnForeground = focusManager.subscribe(sendIf);
  sendIf(true);

  function close(): void {
    stopOnReconnect();
    stopOnForeground();
    outbox.close();
    chatOutbox.close();
    sources.queryClient.clear();
  }

  return { ...sources, uid, callServer, outbox, chatOutbox, media, signOut, close };
}
