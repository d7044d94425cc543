import { LIMITS } from '@/domain/limits';

import { requireConnection, withPatience } from './connection';
import { type MediaKind, UnfitFileError } from './errors';
import { newId } from './newId';
import type { LocalFile, Services, UploadOptions } from './types';

/** A document's media path, or a file chosen in a form and not uploaded yet. */
export type MediaSource = string | LocalFile;

export function isLink(path: string): boolean {
  return path.startsWith('https://');
}

export function checkFile(file: LocalFile, kind: MediaKind): void {
  if (!file.mimeType.startsWith(`${kind}/`)) throw new UnfitFileError(kind, 'wrongType');
  if (file.bytes > LIMITS.uploadBytes[kind]) throw new UnfitFileError(kind, 'tooLarge');
}

/** One person's way to the media store and to the files kept on this phone. */
export class Media {
  private readonly downloads = new Map<string, Promise<string>>();

  constructor(
    private readonly uid: string,
    private readonly services: Pick<Services, 'mediaStore' | 'mediaCache' | 'reportError'>,
  ) {}

  /** An address to stream from. */
  async streamUrl(path: string): Promise<string> {
    requireConnection();
    if (isLink(path)) return path;
    return withPatience(this.services.mediaStore.getUrl(path));
  }

  /** An address on this phone. The file is downloaded the first time, and then works offline. */
  async localUri(source: MediaSource): Promise<string> {
    if (typeof source !== 'string') return source.uri;
    const kept = await this.services.mediaCache.find(source);
    return kept ?? this.downloads.get(source) ?? this.download(source);
  }

  /** One at a time, to leave a weak signal to the screen. One that fails is fetched when needed. */
  async keepAhead(paths: string[]): Promise<void> {
    for (const path of paths) await Promise.allSettled([this.localUri(path)]);
  }

  /** Drops a kept file that would not open, so that a retry downloads it again. */
  forget(source: MediaSource): void {
    if (typeof source !== 'string') return;
    this.services.mediaCache.forget(source).catch(this.services.reportError);
  }

  /** Gives the new file's path. */
  async upload(file: LocalFile, kind: MediaKind, options?: UploadOptions): Promise<string> {
    checkFile(file, kind);
    requireConnection();
    const path = `${this.uid}/${newId()}`;
    await this.services.mediaStore.upload(file, path, options);
    return path;
  }

  /** Removes those of the files that are this person's own, in the background. */
  discard(paths: (string | null | undefined)[]): void {
    for (const path of paths) {
      if (path?.startsWith(`${this.uid}/`))
        this.services.mediaStore.remove(path).catch(this.services.reportError);
    }
  }

  private download(path: string): Promise<string> {
    const download = this.streamUrl(path)
      .then((url) => this.services.mediaCache.keep(path, url))
      .finally(() => this.downloads.delete(path));
    this.downloads.set(path, download);
    return download;
  }
}
