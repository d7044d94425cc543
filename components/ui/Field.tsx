import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export type FieldTexts = { label: string; hint?: string; error?: string };

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldTexts & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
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
    </Column>
  );
}

export function FieldError({ text }: { text: string }): ReactElement {
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" tone="wrong" size={16} />
      <Text variant="caption" tone="wrong" fill>
        {text}
      </Text>
    </Row>
  );
}
