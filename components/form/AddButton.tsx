import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../ui';

type Props = { label: string; count: number; limit: number; onPress: () => void };

/** Adds to a list in a form. Once the list is full, it gives way to the limit. */
export function AddButton({ label, count, limit, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  if (count >= limit)
    return <Notice icon="information-circle" title={t('errors.field.tooHigh', { limit })} />;
  return <Button variant="secondary" icon="add" label={label} onPress={onPress} />;
}
