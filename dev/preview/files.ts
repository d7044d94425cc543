import type { Files } from '@/services/types';

import { previewMediaCache } from './mediaCache';

export const previewFiles: Files = {
  async readBytes(uri) {
    const response = await fetch(uri);
    return response.arrayBuffer();
  },

  async describe(uri) {
    const response = await fetch(uri);
    const { type, size } = await response.blob();
    const mimeType = type.replace(/;.*/, '');
    return { uri, name: mimeType.replace('/', '.'), mimeType, bytes: size };
  },

  async share({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
  },

  async hold(uri, id) {
    await previewMediaCache.keep(id, uri);
  },

  async heldUri(id) {
    const uri = await previewMediaCache.find(id);
    if (!uri) throw new Error(`No file is held as ${id}`);
    return uri;
  },

  drop: previewMediaCache.forget,
};
