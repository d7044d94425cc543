import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NO_SPELLING_HELP } from '@/components/noSpellingHelp';
import { Field, Input } from '@/components/ui';
import { TYPE } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';

type Props = { value: string; tooLong: boolean; onChange: (text: string) => void };

export function TypingBox({ value, tooLong, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('dictation.typeHere');
  const error = tooLong ? t('errors.field.tooLong', { limit: LIMITS.typedCharacters }) : undefined;
  return (
    <Field label={label} hint={t('dictation.typeHint')} error={error}>
      <Input
        {...NO_SPELLING_HELP}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        label={label}
        value={value}
        invalid={tooLong}
        onChangeText={onChange}
        style={styles.box}
      />
    </Field>
  );
}

// A long text scrolls inside the box, so that its last line stays above the keyboard.
const styles = StyleSheet.create({ box: { maxHeight: 120, fontSize: TYPE.subheading.fontSize } });
