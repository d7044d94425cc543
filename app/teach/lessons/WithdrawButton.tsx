import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { askToConfirm } from '@/hooks/useConfirmation';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';

type Props = { assignmentId: string; onWithdrawn: () => void };

export function WithdrawButton({ assignmentId, onWithdrawn }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useSession();
  const withdrawal = useTask(
    async () => {
      await database.remove('videoAssignments', assignmentId);
      showToast(t('lessonEditor.assignment.withdrawn'));
      if (navigation.isFocused()) onWithdrawn();
    },
    { changes: ['videoAssignments'] },
  );

  async function ask(): Promise<void> {
    const question = t('lessonEditor.assignment.withdraw', { returnObjects: true });
    if (await askToConfirm({ ...question, destructive: true })) withdrawal.run();
  }

  return (
    <Button
      variant="danger"
      label={t('lessonEditor.assignment.withdrawButton')}
      busy={withdrawal.busy}
      onPress={ask}
    />
  );
}
