import { LIMITS } from '@/domain/limits';

import { canCreate, canUpdate } from './support/attempts';
import { sample } from './support/samples';
import { closeSchool, openSchool } from './support/school';

beforeAll(openSchool);
afterAll(closeSchool);

// A two-byte letter, so that a limit counted in bytes would show.
const text = (length) => 'ş'.repeat(length);
const link = (length) => 'https://example.com/'.padEnd(length, 'a');
const wordings = (length) => Array(length).fill('I like tea');
const questions = (length) => Array(length).fill(sample('listeningItems').questions[0]);

describe.each([
  ['classes', 'name', LIMITS.nameCharacters, text],
  ['lessons', 'title', LIMITS.titleCharacters, text],
  ['lessons', 'notes', LIMITS.notesCharacters, text],
  ['lessons', 'videoUrl', LIMITS.linkCharacters, link],
  ['sentences', 'page', LIMITS.page, Number],
  ['sentences', 'text', LIMITS.sentenceCharacters, text],
  ['sentences', 'answer', LIMITS.optionCharacters, text],
  ['sentences', 'meaningTr', LIMITS.sentenceCharacters, text],
  ['sentences', 'imageUrl', LIMITS.linkCharacters, link],
  ['musicTracks', 'title', LIMITS.titleCharacters, text],
  ['listeningItems', 'title', LIMITS.titleCharacters, text],
  ['listeningItems', 'questions', LIMITS.questions, questions],
  ['dictationItems', 'transcript', LIMITS.typedCharacters, text],
  ['dictationItems', 'otherWordings', LIMITS.otherWordings, wordings],
  ['messages', 'body', LIMITS.messageCharacters, text],
])('%s: %s', (name, field, limit, ofSize) => {
  test(`is taken at its limit of ${limit}`, async () => {
    expect(await canCreate('teacher', name, { [field]: ofSize(limit) })).toBe(true);
  });

  test('is refused one past its limit', async () => {
    expect(await canCreate('teacher', name, { [field]: ofSize(limit + 1) })).toBe(false);
  });
});

describe.each([0, 1, 2])('sentences: distractors[%i]', (position) => {
  const withLength = (length) => ({ distractors: ['a', 'b', 'c'].with(position, text(length)) });

  test(`is taken at its limit of ${LIMITS.optionCharacters}`, async () => {
    expect(await canCreate('teacher', 'sentences', withLength(LIMITS.optionCharacters))).toBe(true);
  });

  test('is refused one past its limit', async () => {
    expect(await canCreate('teacher', 'sentences', withLength(LIMITS.optionCharacters + 1))).toBe(
      false,
    );
  });
});

describe('users: pushToken', () => {
  test('is taken at its limit of 4096', async () => {
    expect(await canUpdate('learner', 'users', { pushToken: text(4096) })).toBe(true);
  });

  test('is refused one past its limit', async () => {
    expect(await canUpdate('learner', 'users', { pushToken: text(4097) })).toBe(false);
  });
});

describe('messages: clientId', () => {
  test('is taken at its limit of 200', async () => {
    expect(await canCreate('learner', 'messages', { clientId: 'a'.repeat(200) })).toBe(true);
  });

  test('is refused one past its limit', async () => {
    expect(await canCreate('learner', 'messages', { clientId: 'a'.repeat(201) })).toBe(false);
  });
});

// The reader's schema counts an emoji as two characters, and could not open a longer message.
describe('messages: a body of emoji', () => {
  const atLimit = '🙂'.repeat(LIMITS.messageCharacters / 2);

  test('is taken at the limit as the app counts it', async () => {
    expect(await canCreate('learner', 'messages', { body: atLimit })).toBe(true);
  });

  test('is refused one past that', async () => {
    expect(await canCreate('learner', 'messages', { body: `${atLimit}!` })).toBe(false);
  });
});
