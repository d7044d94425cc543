import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" tone="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            variant="quiet"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: SIZE.tap,
    paddingHorizontal: SIZE.tap,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  glass: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
