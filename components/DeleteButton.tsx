import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/domain/collections';
import { askToConfirm } from '@/hooks/useConfirmation';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';

import { IconButton } from './ui';

type Props = {
  question: { title: string; body: string };
  remove: () => Promise<void>;
  changes: CollectionName[];
  /** Called before the lists refresh, unless the person has left the screen meanwhile. */
  onDeleted?: () => void;
  /** Where several stand in a list, says which one this is. */
  label?: string;
};

/** Asks first, then deletes. */
export function DeleteButton({ question, remove, changes, onDeleted, label }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useTask(
    async () => {
      await remove();
      showToast(t('common.deleted'));
      if (navigation.isFocused()) onDeleted?.();
    },
    { changes },
  );

  async function ask(): Promise<void> {
    if (await askToConfirm({ ...question, action: t('common.delete'), destructive: true }))
      deletion.run();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={label ?? t('common.delete')}
      busy={deletion.busy}
      onPress={ask}
    />
  );
}
