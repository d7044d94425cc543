import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { declineQuestion, useConfirmation } from '@/hooks/useConfirmation';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `askToConfirm` asked. */
export function Confirmation(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useConfirmation();
  useEffect(() => declineQuestion, []);
  if (!question) return null;
  return (
    <Sheet visible title={question.title} onClose={declineQuestion}>
      <Column gap="lg">
        <Text tone="muted">{question.body}</Text>
        <Button
          label={question.action}
          variant={question.destructive ? 'danger' : 'primary'}
          onPress={() => question.answer(true)}
        />
      </Column>
      <Button label={t('common.cancel')} variant="secondary" onPress={declineQuestion} />
    </Sheet>
  );
}
