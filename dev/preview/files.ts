import type { Files } from '@/services/types';

function heldFiles(): Promise<Cache> {
  return caches.open('held');
}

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
    const held = await heldFiles();
    await held.put(id, await fetch(uri));
  },

  async heldUri(id) {
    const file = await caches.match(id);
    if (!file) throw new Error(`No file is held as ${id}`);
    return URL.createObjectURL(await file.blob());
  },

  async drop(id) {
    const held = await heldFiles();
    await held.delete(id);
  },
};
