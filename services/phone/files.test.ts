import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from './files';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: '/cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a slash in the name of a shared file does not become a folder', async () => {
  File.mockImplementation((folder, name) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  }));
  await phoneFiles.share({ name: '9/A.csv', mimeType: 'text/csv', text: 'Ece,80' });
  expect(shareAsync.mock.lastCall[0]).toBe('/cache/9-A.csv');
});
