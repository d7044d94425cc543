import { sentenceFormSchema } from '@/domain/sentences/sentenceForm';
import { LEVELS } from '@/domain/fields';

import { DICTATIONS } from './dictation';
import { LISTENINGS } from './listening';
import { SENTENCES } from './sentences';

test("every sentence would pass the teacher's form", () => {
  const refused = SENTENCES.filter(
    (sentence) => !sentenceFormSchema.safeParse({ ...sentence, imageUrl: null }).success,
  );

  expect(refused).toEqual([]);
});

test('each of pages 1 to 20 has at least three sentences', () => {
  const pages = Array.from({ length: 20 }, (_page, index) => index + 1);

  const thin = pages.filter((page) => SENTENCES.filter((each) => each.page === page).length < 3);

  expect(thin).toEqual([]);
});

test.each(LEVELS)('%s has at least three dictation clips', (level) => {
  expect(DICTATIONS.filter((clip) => clip.level === level).length).toBeGreaterThanOrEqual(3);
});

test('every level has a listening exercise', () => {
  expect(new Set(LISTENINGS.map(({ level }) => level))).toEqual(new Set(LEVELS));
});

test('every listening question offers its answer', () => {
  const questions = LISTENINGS.flatMap((exercise) => exercise.questions);

  expect(questions.filter(({ options, answer }) => !options.includes(answer))).toEqual([]);
});
