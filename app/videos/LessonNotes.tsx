import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SectionTitle, Text } from '@/components/ui';

export const LessonNotes = memo(function LessonNotes({ notes }: { notes: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionTitle title={t('videos.notes')} />
      {notes.trim() ? (
        <Text selectable>{notes}</Text>
      ) : (
        <Text tone="muted">{t('videos.noNotes')}</Text>
      )}
    </Column>
  );
});
