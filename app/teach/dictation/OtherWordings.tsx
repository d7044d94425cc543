import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddButton, FormText } from '@/components/form';
import { Column, IconButton, Notice, Row, SectionTitle, Text } from '@/components/ui';
import { suggestWordings } from '@/domain/dictation/suggestWordings';
import { LIMITS } from '@/domain/limits';

import type { DictationForm } from './useDictationForm';

export function OtherWordings({ control }: Pick<DictationForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'otherWordings' });
  const [transcript, rows] = useWatch({ control, name: ['transcript', 'otherWordings'] });
  const suggestions = suggestWordings({ transcript, otherWordings: rows.map(({ text }) => text) });

  return (
    <Column gap="sm">
      <SectionTitle title={t('dictationEditor.wordings.title')} />
      <Text variant="caption" tone="muted">
        {t('dictationEditor.wordings.hint')}
      </Text>
      {suggestions.map((text) => (
        <Notice
          key={text}
          icon="bulb-outline"
          title={t('dictationEditor.wordings.suggestion')}
          body={text}
          trailing={
            <IconButton
              variant="primary"
              icon="add"
              label={t('dictationEditor.wordings.accept', { text })}
              onPress={() => append({ text }, { shouldFocus: false })}
            />
          }
        />
      ))}
      {fields.map(({ id }, index) => {
        const label = t('dictationEditor.wordings.label', { number: index + 1 });
        return (
          <Row key={id} gap="xs">
            <Column fill>
              <FormText
                multiline
                autoCorrect={false}
                control={control}
                name={`otherWordings.${index}.text`}
                label={label}
              />
            </Column>
            <IconButton
              variant="quiet"
              icon="trash-outline"
              label={`${t('common.remove')}: ${label}`}
              onPress={() => remove(index)}
            />
          </Row>
        );
      })}
      <AddButton
        label={t('dictationEditor.wordings.add')}
        count={fields.length}
        limit={LIMITS.otherWordings}
        onPress={() => append({ text: transcript })}
      />
    </Column>
  );
}
