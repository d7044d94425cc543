import type { Language } from '@/domain/documents/people';

/** The name in dev/media of each piece of content's file. */
export const MEDIA_FILE = {
  picture: (sentenceId: string) => `picture-${sentenceId}.webp`,
  video: (lessonId: string) => `lesson-${lessonId}.mp4`,
  thumbnail: (lessonId: string) => `lesson-${lessonId}.webp`,
  clip: (clipId: string) => `${clipId}.m4a`,
  answer: (questionId: string, language: Language) => `answer-${questionId}-${language}.m4a`,
};
