import type { Reminder } from '../documents/chat';
import type { Language } from '../documents/people';

const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

const OPENINGS: Record<Language, Record<Reminder['kind'], string>> = {
  en: { study: 'Remember to finish your assignment', video: 'Remember to watch your video' },
  tr: { study: 'Ödevini bitirmeyi unutma', video: 'Videonu izlemeyi unutma' },
};

/** The reminder as plain text, for wherever its card is not drawn. */
export function reminderBody({ kind, title, dueOn }: Reminder, language: Language): string {
  const date = new Date(dueOn).toLocaleDateString(LOCALES[language], {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return `${OPENINGS[language][kind]}: ${title} (${date})`;
}
