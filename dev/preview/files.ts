import type { Files } from '@/services/types';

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
};
