import { createStore, type StoreApi } from 'zustand';

import { isConnectionError } from '../errors';
import type { Media } from '../media';
import type { Storage } from '../storage';
import type { Files, LocalFile, ReportError } from '../types';
import type { MessageServer } from './messageServer';
import { loadUnsent, removeUnsent, storeUnsent, type UnsentMessage } from './unsentMessages';

const RETRY_MS = 15_000;

type Parts = {
  storage: Storage;
  files: Files;
  media: Media;
  server: MessageServer;
  newId: () => string;
  reportError: ReportError;
};

/** `writingId` names the message that Firestore has been handed, which cannot be called back. */
type Progress = { sending: boolean; writingId?: string; failure?: unknown };

type State = { unsent: UnsentMessage[]; byThread: Record<string, Progress> };

/** Messages kept on disk until the server has them. Each thread's go one by one, in order. */
export class ChatOutbox {
  readonly state: StoreApi<State>;
  private lastPosition: number;
  private adding: Promise<unknown> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  constructor(private readonly parts: Parts) {
    const unsent = loadUnsent(parts.storage).filter(({ discarded }) => !discarded);
    this.state = createStore<State>(() => ({ unsent, byThread: {} }));
    this.lastPosition = unsent.at(-1)?.position ?? 0;
  }

  /** Resolves once the message is on disk. It never waits for the network. */
  add(threadId: string, body: string, picture: LocalFile | null): Promise<void> {
    // In turn, or a text would overtake a picture that is still being copied.
    const added = this.adding.then(() => this.keep(threadId, body, picture));
    this.adding = Promise.allSettled([added]);
    return added;
  }

  /** It never rejects: a thread's failure is in `state`. */
  async sendNow(): Promise<void> {
    this.removeDiscarded().catch(this.parts.reportError);
    const threadIds = new Set(this.state.getState().unsent.map(({ threadId }) => threadId));
    await Promise.all([...threadIds].map((threadId) => this.sendThread(threadId)));
  }

  async pictureOf({ clientId, picture }: UnsentMessage): Promise<LocalFile | null> {
    return picture && { ...picture, uri: await this.parts.files.heldUri(clientId) };
  }

  async discard(clientId: string): Promise<void> {
    const message = this.state.getState().unsent.find((found) => found.clientId === clientId);
    if (!message) return;

    this.unlist(message);
    if (message.imageUrl) await storeUnsent(this.parts.storage, { ...message, discarded: true });
    else await this.remove(message);
    void this.sendNow();
  }

  async clear(): Promise<void> {
    await Promise.all(loadUnsent(this.parts.storage).map((message) => this.remove(message)));
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
  }

  private async keep(threadId: string, body: string, picture: LocalFile | null): Promise<void> {
    const clientId = this.parts.newId();
    const position = ++this.lastPosition;
    const message = { clientId, threadId, body, picture, position, imageUrl: null };
    if (picture) await this.parts.files.hold(picture.uri, clientId);
    await storeUnsent(this.parts.storage, message);

    this.state.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
    void this.sendThread(threadId);
  }

  private async sendThread(threadId: string): Promise<void> {
    if (this.state.getState().byThread[threadId]?.sending) return;
    try {
      for (let next = this.nextIn(threadId); next; next = this.nextIn(threadId)) {
        this.note(threadId, { sending: true });
        if (next.picture && !next.imageUrl) await this.uploadPicture(next);
        else await this.deliver(next);
      }
      this.note(threadId, { sending: false });
    } catch (failure) {
      this.parts.reportError(failure);
      this.note(threadId, { sending: false, failure });
      if (isConnectionError(failure)) this.retryLater();
    }
  }

  private async uploadPicture(message: UnsentMessage): Promise<void> {
    const { media, storage } = this.parts;
    const file = await this.pictureOf(message);
    const uploaded = { ...message, imageUrl: file && (await media.upload(file, 'image')) };
    if (!this.isStillNext(message)) return media.discard([uploaded.imageUrl]);

    this.state.setState(({ unsent }) => ({
      unsent: unsent.map((other) => (other === message ? uploaded : other)),
    }));
    await storeUnsent(storage, uploaded);
  }

  private async deliver(message: UnsentMessage): Promise<void> {
    const { server } = this.parts;
    const arrivedBefore = await server.has(message);
    if (!this.isStillNext(message)) return;

    if (!arrivedBefore) {
      this.note(message.threadId, { sending: true, writingId: message.clientId });
      await server.add(message).catch(async (error: unknown) => {
        // Firestore repeats a write whose answer was lost, and the repeat is refused.
        if (!(await server.has(message))) throw error;
      });
    }
    await this.remove(message);
  }

  /** It needs a signal, which is seldom there at the moment of discarding. */
  private async removeDiscarded(): Promise<void> {
    const { media, server, storage } = this.parts;
    for (const message of loadUnsent(storage).filter(({ discarded }) => discarded)) {
      if (!(await server.has(message))) media.discard([message.imageUrl]);
      await this.remove(message);
    }
  }

  /** Takes the message and its picture off this phone. */
  private async remove(message: UnsentMessage): Promise<void> {
    this.unlist(message);
    await removeUnsent(this.parts.storage, message);
    if (message.picture) await this.parts.files.drop(message.clientId);
  }

  private unlist(message: UnsentMessage): void {
    this.state.setState(({ unsent }) => ({
      unsent: unsent.filter(({ clientId }) => clientId !== message.clientId),
    }));
  }

  private nextIn(threadId: string): UnsentMessage | undefined {
    if (this.closed) return undefined;
    return this.state.getState().unsent.find((message) => message.threadId === threadId);
  }

  /** False once it has been discarded, or its writer has signed out. */
  private isStillNext(message: UnsentMessage): boolean {
    return this.nextIn(message.threadId) === message;
  }

  private note(threadId: string, progress: Progress): void {
    this.state.setState(({ byThread }) => ({ byThread: { ...byThread, [threadId]: progress } }));
  }

  private retryLater(): void {
    clearTimeout(this.timer);
    if (!this.closed) this.timer = setTimeout(() => void this.sendNow(), RETRY_MS);
  }
}
