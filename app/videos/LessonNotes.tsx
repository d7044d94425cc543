import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SectionTitle, Text } from '@/components/ui';
import type { Lesson } from '@/domain/documents/videos';

export const LessonNotes = memo(function LessonNotes({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const { title, topic, notes } = lesson;
  return (
    <Column gap="sm">
      <Column gap="none">
        <SectionTitle title={t('videos.notes')} />
        <Text variant="caption" tone="muted">
          {t(`videos.topics.${topic}`)} · {title}
        </Text>
      </Column>
      {notes.trim() ? (
        <Text selectable>{notes}</Text>
      ) : (
        <Text tone="muted">{t('videos.noNotes')}</Text>
      )}
    </Column>
  );
});
