import type { Sentence } from '@/domain/documents/wordGame';

import type { Scene } from '../scenes';

export type SampleSentence = Pick<
  Sentence,
  'id' | 'page' | 'text' | 'answer' | 'distractors' | 'meaningTr'
> & { picture: Scene };
