/** The Firebase tools never reach a real service for a project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-sayfa';

export const LOOPBACK = '127.0.0.1';

export type BackendPorts = { auth: number; firestore: number; functions: number; media: number };

/** Where the emulators and the media server listen. */
export type Backend = { host: string; ports: BackendPorts };
