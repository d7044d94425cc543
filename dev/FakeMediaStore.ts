import type { Files, LocalFile, MediaStore, UploadOptions } from '@/services/types';

import type { Backend } from './backend';

export type MediaTrouble = { fail?: boolean; delayMs?: number };

const CHUNK_BYTES = 256 * 1024;

/** Keeps files on the development media server. `sample/FILE` is `dev/media/FILE`. */
export class FakeMediaStore implements MediaStore {
  private readonly address: string;
  private readonly files: Files;

  constructor({ host, ports }: Backend, files: Files, client: string = 'dev') {
    this.address = `http://${host}:${ports.media}/${client}`;
    this.files = files;
  }

  getUrl = async (path: string): Promise<string> => {
    await this.request(`files/${path}`, { method: 'HEAD' });
    return `${this.address}/files/${path}`;
  };

  /** In chunks, because `fetch` reports no progress within one request. */
  upload = async (file: LocalFile, path: string, options: UploadOptions = {}): Promise<void> => {
    const bytes = new Uint8Array(await this.files.readBytes(file.uri));
    const chunks = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTES));
    for (let chunk = 1; chunk <= chunks; chunk += 1) {
      await this.request(`files/${path}?first=${chunk === 1}&last=${chunk === chunks}`, {
        method: 'PUT',
        headers: { 'Content-Type': file.mimeType },
        body: bytes.slice((chunk - 1) * CHUNK_BYTES, chunk * CHUNK_BYTES),
        signal: options.signal,
      });
      options.onProgress?.(chunk / chunks);
    }
  };

  remove = (path: string): Promise<void> => this.request(`files/${path}`, { method: 'DELETE' });

  /** It holds for addresses already handed out too. An empty object ends the trouble. */
  setTrouble = (trouble: MediaTrouble): Promise<void> =>
    this.request('trouble', { method: 'POST', body: JSON.stringify(trouble) });

  private async request(route: string, options: RequestInit): Promise<void> {
    const { ok, status } = await fetch(`${this.address}/${route}`, options);
    if (!ok) throw new Error(`The media server answered ${status} for ${route}`);
  }
}
