import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NO_SPELLING_HELP } from '@/components/noSpellingHelp';
import { Field, Input } from '@/components/ui';
import { TYPE } from '@/constants/theme';

type Props = { value: string; invalid: boolean; onChange: (text: string) => void };

export function TypingBox({ value, invalid, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('dictation.typeHere');
  return (
    <Field label={label} hint={t('dictation.typeHint')}>
      <Input
        {...NO_SPELLING_HELP}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        label={label}
        value={value}
        invalid={invalid}
        onChangeText={onChange}
        style={styles.box}
      />
    </Field>
  );
}

// A long text scrolls inside the box, so that its last line stays above the keyboard.
const styles = StyleSheet.create({ box: { maxHeight: 120, fontSize: TYPE.subheading.fontSize } });
