import type { StudyAssignment } from '@/domain/documents/study';
import { fillGap } from '@/domain/sentences/gap';

export type SampleQuestion = {
  prompt: string;
  /** Empty for a typed question. */
  options: string[];
  answer: string;
  commonMistake: string;
  /** What the two answer clips say. */
  spoken: { en: string; tr: string };
};

export type SampleAssignment = Pick<StudyAssignment, 'id' | 'title' | 'status'> & {
  dueInDays: number;
  questions: SampleQuestion[];
};

/** The first wrong option is the mistake that learners make. */
function choice(prompt: string, options: string[], answer: string, tr: string): SampleQuestion {
  const commonMistake = options.find((option) => option !== answer) ?? '';
  return { ...typed(prompt, answer, commonMistake, tr), options };
}

/** A hint in brackets at the end of the prompt is not spoken. */
function typed(prompt: string, answer: string, commonMistake: string, tr: string): SampleQuestion {
  const en = fillGap(prompt, answer).replace(/ \(.*\)$/, '');
  return { prompt, options: [], answer, commonMistake, spoken: { en, tr } };
}

export function questionId(assignment: SampleAssignment, index: number): string {
  return `${assignment.id}-${index + 1}`;
}

export const ASSIGNMENTS: SampleAssignment[] = [
  {
    id: 'verb-to-be',
    title: 'The verb to be',
    status: 'closed',
    dueInDays: -13,
    questions: [
      choice('I ___ a nurse.', ['is', 'am', 'are'], 'am', 'Ben hemşireyim.'),
      choice('They ___ at school.', ['is', 'am', 'are'], 'are', 'Onlar okulda.'),
      choice('___ he your brother?', ['Is', 'Are', 'Am'], 'Is', 'O senin erkek kardeşin mi?'),
      typed('My bag ___ blue. (be)', 'is', 'are', 'Çantam mavi.'),
      typed('We ___ happy today. (be)', 'are', 'is', 'Bugün mutluyuz.'),
    ],
  },
  {
    id: 'home-and-food',
    title: 'Home and food',
    status: 'published',
    dueInDays: -5,
    questions: [
      choice('There ___ three rooms.', ['is', 'are', 'am'], 'are', 'Üç oda var.'),
      choice('How ___ is the bread?', ['many', 'any', 'much'], 'much', 'Ekmek ne kadar?'),
      choice('I want ___ orange.', ['an', 'a', 'two'], 'an', 'Bir portakal istiyorum.'),
      typed('We cook in the ___. (mutfak)', 'kitchen', 'chicken', 'Mutfakta yemek yaparız.'),
      typed('I need four ___. (tomato)', 'tomatoes', 'tomatos', 'Dört domatese ihtiyacım var.'),
    ],
  },
  {
    id: 'present-simple',
    title: 'Present simple',
    status: 'published',
    dueInDays: 1,
    questions: [
      choice('She ___ in a bank.', ['work', 'works', 'working'], 'works', 'O bir bankada çalışır.'),
      choice('___ you like tea?', ['Do', 'Does', 'Are'], 'Do', 'Çay sever misin?'),
      typed('He ___ to bed at ten every night. (go)', 'goes', 'gos', 'Her gece saat onda yatar.'),
      choice(
        'My cat ___ eat fish.',
        ["don't", "isn't", "doesn't"],
        "doesn't",
        'Kedim balık yemez.',
      ),
      typed(
        'Tom ___ English every day. (study)',
        'studies',
        'studys',
        'Tom her gün İngilizce çalışır.',
      ),
    ],
  },
  {
    id: 'can-and-cant',
    title: "Can and can't",
    status: 'draft',
    dueInDays: 8,
    questions: [
      choice(
        'She can ___ well.',
        ['sings', 'sing', 'singing'],
        'sing',
        'O güzel şarkı söyleyebilir.',
      ),
      choice('___ you help me?', ['Can', 'Are', 'Is'], 'Can', 'Bana yardım edebilir misin?'),
      choice('A fish ___ walk.', ["isn't", "don't", "can't"], "can't", 'Balık yürüyemez.'),
      typed('I can ___ in the sea. (yüzmek)', 'swim', 'swimming', 'Denizde yüzebilirim.'),
      typed('Birds can ___. (uçmak)', 'fly', 'flies', 'Kuşlar uçabilir.'),
    ],
  },
];
