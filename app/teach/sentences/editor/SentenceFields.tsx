import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormPicture, FormText, WRAPPING_LINE } from '@/components/form';
import { Row } from '@/components/ui';

import type { EditorControl } from './editorForm';

const OPTIONS = [
  { name: 'answer', column: 'answer' },
  { name: 'distractors.0', column: 'distractor1' },
  { name: 'distractors.1', column: 'distractor2' },
  { name: 'distractors.2', column: 'distractor3' },
] as const;

export function SentenceFields({ control }: { control: EditorControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name="page"
        label={t('sentences.fields.page')}
        inputMode="numeric"
      />
      <FormText
        control={control}
        name="text"
        label={t('sentences.fields.text')}
        hint={t('sentences.editor.textHint')}
        {...WRAPPING_LINE}
        autoCorrect={false}
      />
      <Row gap="md" wrap style={styles.options}>
        {OPTIONS.map(({ name, column }) => (
          <View key={name} style={styles.option}>
            <FormText
              control={control}
              name={name}
              label={t(`sentences.fields.${column}`)}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </View>
        ))}
      </Row>
      <FormText
        control={control}
        name="meaningTr"
        label={t('sentences.fields.meaningTr')}
        {...WRAPPING_LINE}
      />
      <FormPicture
        control={control}
        name="imageUrl"
        label={t('sentences.fields.imageUrl')}
        hint={t('sentences.editor.pictureHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'flex-start' },
  option: { flexGrow: 1, width: '45%' },
});
