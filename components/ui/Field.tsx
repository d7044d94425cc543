import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, SPACE } from '@/constants/theme';
import { useSavingForm } from '@/hooks/useSavingForm';

import { useFaultRef } from './FaultScrollView';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactElement {
  const faultRef = useFaultRef(Boolean(error));
  const locked = useSavingForm();
  return (
    <View ref={faultRef} style={[styles.field, locked && styles.locked]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? <FieldError text={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ text }: { text: string }): ReactElement {
  const faultRef = useFaultRef(true);
  return (
    <View ref={faultRef} role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" tone="wrong" size={16} />
      <Text variant="caption" tone="wrong" fill>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  locked: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
