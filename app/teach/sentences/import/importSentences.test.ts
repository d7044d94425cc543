import { readText } from '@/domain/sentences/import/readText';

import { importSentences } from './importSentences';

jest.mock('firebase/firestore', () => ({ waitForPendingWrites: async () => {} }));
jest.mock('@/services/connection', () => ({
  requireConnection() {},
  withPatience: (work) => work,
}));
jest.mock('@/services/queries', () => ({ catchUp: async () => {}, mirrorQuery() {} }));
jest.mock('@/services/newId', () => ({ newId: () => 'id' }));

test('a stopped import saves no further batch', async () => {
  const rows = Array.from({ length: 250 }, (_, index) => `${index + 1};A ___.;a;b;c;d;Anlam`);
  const stop = new AbortController();
  const session = {
    database: { save: jest.fn(async () => stop.abort()) },
    queryClient: { ensureQueryData: async () => ({ documents: [] }) },
    media: { discard() {} },
  };

  await importSentences(
    readText(rows.join('\n')),
    { session, classId: 'class' },
    { signal: stop.signal, onProgress() {} },
  );

  expect(session.database.save).toHaveBeenCalledTimes(1);
});
