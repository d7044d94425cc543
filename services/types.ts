import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { Day, Instant } from '@/domain/fields';
import type { PushTarget } from '@/domain/pushTarget';

export type FirebaseConnection = { auth: Auth; db: Firestore; functions: Functions };

/** Opens the provider's flow and signs in to Firebase. It resolves quietly when cancelled. */
export type SignIn = () => Promise<void>;

/** A file on this phone, as a picker or the recorder gives it. */
export type LocalFile = { uri: string; name: string; mimeType: string; bytes: number };

export type UploadOptions = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

export type MediaStore = {
  getUrl: (path: string) => Promise<string>;
  /** Rejects when `signal` aborts. */
  upload: (file: LocalFile, path: string, options?: UploadOptions) => Promise<void>;
  /** Removing a file that is already gone succeeds. */
  remove: (path: string) => Promise<void>;
};

/** Pictures and audio kept on the phone, up to a fixed size; the oldest make room. */
export type MediaCache = {
  /** The local address of a kept file. */
  find: (path: string) => Promise<string | null>;
  /** Downloads `url`, keeps it under `path` and gives its local address. */
  keep: (path: string, url: string) => Promise<string>;
  forget: (path: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type Files = {
  readBytes: (uri: string) => Promise<ArrayBuffer>;
  /** Name, type and size of a file that the app made itself, such as a recording. */
  describe: (uri: string) => Promise<LocalFile>;
  /** Offers the text, as a UTF-8 file, to the share sheet. */
  share: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  /** Copies a picked file, which the system may clear away, to where it stays until dropped. */
  hold: (uri: string, id: string) => Promise<void>;
  /** Ask each time: iOS moves the app's folders when it is updated. */
  heldUri: (id: string) => Promise<string>;
  drop: (id: string) => Promise<void>;
};

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type PushAddress = { token: string; channel: 'fcm' | 'apns' };
export type PushEvent = { target: PushTarget; tapped: boolean };
export type LocalReminder = { at: Instant; title: string; body: string; target: PushTarget };

export type PushService = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  registerToken: () => Promise<PushAddress>;
  releaseToken: () => Promise<void>;
  /** Also reports, once, the tap that started the app. Returns a function that stops listening. */
  onReceive: (listener: (event: PushEvent) => void) => () => void;
  /** These become the only reminders scheduled on this phone. */
  setReminders: (reminders: LocalReminder[]) => Promise<void>;
};

export type ReportError = (error: unknown) => void;

/** Mounted while the calendar is open, under its field. Either callback closes it. */
export type DatePickerProps = {
  label: string;
  value: Day;
  earliest?: Day;
  onPick: (day: Day) => void;
  onCancel: () => void;
};

/** Whatever differs between production and development. An entry point hands these to `<App>`. */
export type Services = {
  firebase: FirebaseConnection;
  signIn: SignIn;
  mediaStore: MediaStore;
  mediaCache: MediaCache;
  files: Files;
  push: PushService;
  reportError: ReportError;
  DatePicker: ComponentType<DatePickerProps>;
};
