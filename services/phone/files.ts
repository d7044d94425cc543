import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, LocalFile } from '../types';

type TextFile = Parameters<Files['share']>[0];

// A name may come from a class such as "9/A", and is about to become part of a file's address.
const NOT_FOR_FILE_NAMES = /[/\\:*?"<>|#%[\]{}^`]/g;

function heldFile(id: string): File {
  return new File(Paths.document, id);
}

export const phoneFiles: Files = {
  async readBytes(uri: string): Promise<ArrayBuffer> {
    return new File(uri).arrayBuffer();
  },

  async describe(uri: string): Promise<LocalFile> {
    const file = new File(uri);
    return { uri, name: file.name, mimeType: file.type, bytes: file.size };
  },

  async share({ name, mimeType, text }: TextFile): Promise<void> {
    const file = new File(Paths.cache, name.replace(NOT_FOR_FILE_NAMES, '-'));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async hold(uri: string, id: string): Promise<void> {
    await new File(uri).copy(heldFile(id));
  },

  async heldUri(id: string): Promise<string> {
    return heldFile(id).uri;
  },

  async drop(id: string): Promise<void> {
    const file = heldFile(id);
    if (file.exists) file.delete();
  },
};
