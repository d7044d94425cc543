import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  type MediaType,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { readAudioDuration } from './audio';
import { checkFile } from './media';
import type { Files, LocalFile } from './types';

const PHOTO_QUALITY = 0.7;
const LONGEST_SIDE = 1600;

/** Null when the person backs out. */
export async function pickDocument(mimeTypes: string[]): Promise<LocalFile | null> {
  const [picked] = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets ?? [];
  if (!picked) return null;
  const { uri, name, mimeType = 'application/octet-stream', size = 0 } = picked;
  return { uri, name, mimeType, bytes: size };
}

async function pickFromGallery(type: MediaType): Promise<ImagePickerAsset | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [type],
    quality: PHOTO_QUALITY,
    // Else an iPhone hands over HEIC and HEVC files, which a cheap Android phone may not open.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

function fileOf(picked: ImagePickerAsset, usualMimeType: string): LocalFile {
  const { uri, fileName, mimeType, fileSize } = picked;
  return {
    uri,
    name: fileName ?? usualMimeType.replace('/', '.'),
    mimeType: mimeType ?? usualMimeType,
    bytes: fileSize ?? 0,
  };
}

/** A camera's photo is several megabytes, which every learner would fetch on their own data plan. */
async function shrink({ uri, width, height, mimeType }: ImagePickerAsset): Promise<string> {
  const size = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  // JPEG would turn a transparent background black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: PHOTO_QUALITY })).uri;
}

/** Null when the person backs out. It rejects a file that could not be uploaded. */
export async function pickPicture(files: Pick<Files, 'describe'>): Promise<LocalFile | null> {
  const picked = await pickFromGallery('images');
  if (!picked) return null;
  const isLarge = Math.max(picked.width, picked.height) > LONGEST_SIDE;
  const file = isLarge ? await files.describe(await shrink(picked)) : fileOf(picked, 'image/jpeg');
  checkFile(file, 'image');
  return file;
}

/** Null when the person backs out. It rejects a file that could not be uploaded. */
export async function pickVideo(): Promise<LocalFile | null> {
  const picked = await pickFromGallery('videos');
  if (!picked) return null;
  const file = fileOf(picked, 'video/mp4');
  checkFile(file, 'video');
  return file;
}

/** Null when the person backs out. It rejects a file that could not be uploaded or played. */
export async function pickAudio(): Promise<{ source: LocalFile; durationSec: number } | null> {
  const file = await pickDocument(['audio/*']);
  if (!file) return null;
  checkFile(file, 'audio');
  return { source: file, durationSec: await readAudioDuration(file.uri) };
}
