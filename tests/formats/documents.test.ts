import { Timestamp } from 'firebase/firestore/lite';

import { parseDocument } from '@/domain/collections';

import { COLLECTIONS } from '../rules/support/samples';
import { FORMAT_1_DOCUMENTS } from './documents';

const stamps = { createdAt: Timestamp.now(), updatedAt: Timestamp.now() };

test.each(COLLECTIONS)('%s stored in format 1 open whole', (name) => {
  const stored = FORMAT_1_DOCUMENTS[name];

  expect(parseDocument(name, 'sample', { ...stamps, ...stored })).toMatchObject(stored);
});
