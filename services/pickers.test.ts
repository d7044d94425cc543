import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MEGABYTE } from '@/domain/limits';

import { pickPicture, pickVideo } from './pickers';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('./audio', () => ({}));
jest.mock('./connection', () => ({}));

const files = {
  describe: async (uri) => ({ uri, name: uri, mimeType: 'image/jpeg', bytes: 200_000 }),
};

function theGalleryGives(asset) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'original', ...asset }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize: (size) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: JSON.stringify(size) }) }),
    }),
  });
}

test('an upright camera photo is shrunk to 1,600 pixels high', async () => {
  theGalleryGives({ width: 3000, height: 4000, fileSize: 12 * MEGABYTE });

  expect((await pickPicture(files)).uri).toBe('{"height":1600}');
});

test('a small picture is left as it is', async () => {
  theGalleryGives({ width: 1600, height: 800, fileSize: 90_000 });

  expect((await pickPicture(files)).uri).toBe('original');
});

test('a video of 100 MB is taken', async () => {
  theGalleryGives({ fileSize: 100 * MEGABYTE });

  expect((await pickVideo()).uri).toBe('original');
});

test('a video one byte over 100 MB is refused', async () => {
  theGalleryGives({ fileSize: 100 * MEGABYTE + 1 });

  await expect(pickVideo()).rejects.toMatchObject({ kind: 'video', fault: 'tooLarge' });
});
