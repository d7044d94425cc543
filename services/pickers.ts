import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { readAudioDuration } from './audio';
import { checkFile } from './media';
import type { LocalFile } from './types';

const PHOTO_QUALITY = 0.7;

/** Null when the person backs out. */
export async function pickDocument(mimeTypes: string[]): Promise<LocalFile | null> {
  const [picked] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
  if (!picked) return null;
  const { uri, name, mimeType = 'application/octet-stream', size = 0 } = picked;
  return { uri, name, mimeType, bytes: size };
}

/** Null when the person backs out. It rejects a file that could not be uploaded. */
export async function pickFromGallery(kind: 'image' | 'video'): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [`${kind}s`],
    quality: PHOTO_QUALITY,
  });
  const picked = assets?.[0];
  if (!picked) return null;
  const file = {
    uri: picked.uri,
    name: picked.fileName ?? kind,
    mimeType: picked.mimeType ?? (kind === 'image' ? 'image/jpeg' : 'video/mp4'),
    bytes: picked.fileSize ?? 0,
  };
  checkFile(file, kind);
  return file;
}

/** Null when the person backs out. It rejects a file that could not be uploaded or played. */
export async function pickAudio(): Promise<{ source: LocalFile; durationSec: number } | null> {
  const file = await pickDocument(['audio/*']);
  if (!file) return null;
  checkFile(file, 'audio');
  return { source: file, durationSec: await readAudioDuration(file.uri) };
}
