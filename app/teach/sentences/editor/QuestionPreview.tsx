import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuestionCard } from '@/app/word-game/question/QuestionCard';
import { AnswerOption } from '@/components/AnswerOption';
import { Column, SectionTitle, Text } from '@/components/ui';

import type { EditorControl } from './editorForm';

/** A tap tries an option in the gap, which shows up a wrong option that would fit as well. */
export function QuestionPreview({ control }: { control: EditorControl }): ReactElement | null {
  const { t } = useTranslation();
  const [tried, setTried] = useState<string | null>(null);
  const [page, text, answer, distractors, meaningTr, imageUrl] = useWatch({
    control,
    name: ['page', 'text', 'answer', 'distractors', 'meaningTr', 'imageUrl'],
  });
  if (text.trim() === '') return null;

  const options = [answer, ...distractors].filter((option) => option.trim() !== '');
  return (
    <Column gap="sm">
      <SectionTitle title={t('sentences.editor.preview')} />
      <QuestionCard
        sentence={{ text, meaningTr, imageUrl }}
        word={options.find((option) => option === tried) ?? null}
        place={{ caption: t('sentences.editor.previewCaption'), page }}
        style={imageUrl !== null && styles.withPicture}
      />
      {options.map((option, index) => (
        <AnswerOption
          key={index}
          index={index}
          text={option}
          mark={option === tried ? 'chosen' : undefined}
          onPress={() => setTried(option === tried ? null : option)}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('sentences.editor.previewHint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ withPicture: { minHeight: 280 } });
