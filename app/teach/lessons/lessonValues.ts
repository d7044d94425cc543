import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod/v3';

import { mediaSourceSchema } from '@/components/form';
import { type Lesson, lessonSchema } from '@/domain/documents/videos';

export const lessonValuesSchema = lessonSchema
  .pick({ title: true, topic: true, notes: true })
  .extend({
    video: z.object({ source: mediaSourceSchema, durationSec: lessonSchema.shape.durationSec }),
    thumbnail: mediaSourceSchema.nullable(),
  });
export type LessonValues = z.infer<typeof lessonValuesSchema>;

export function valuesOf(lesson: Lesson | undefined): DefaultValues<LessonValues> {
  if (!lesson) return { title: '', topic: 'grammar', notes: '', video: undefined, thumbnail: null };
  const { title, topic, notes, videoUrl, durationSec, thumbUrl } = lesson;
  return { title, topic, notes, video: { source: videoUrl, durationSec }, thumbnail: thumbUrl };
}
