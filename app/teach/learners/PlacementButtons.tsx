import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Sheet, Text } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import type { User } from '@/domain/documents/people';
import { askToConfirm } from '@/hooks/useConfirmation';
import { showToast } from '@/hooks/useToast';

import { usePlaceLearners } from './usePlaceLearners';

/** Moves the learner to another of the teacher's classes, or back to the waiting list. */
export function PlacementButtons({ learner }: { learner: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherClasses = useClasses().all.filter(({ id }) => id !== learner.classId);
  const [choosing, setChoosing] = useState(false);
  const name = learner.displayName;

  function leaveWith(news: string): void {
    showToast(news);
    if (navigation.isFocused()) navigation.goBack();
  }
  const move = usePlaceLearners(() => leaveWith(t('teach.learner.moved', { name })));
  const removal = usePlaceLearners(() => leaveWith(t('teach.learner.removed', { name })));

  function moveTo(classId: string): void {
    setChoosing(false);
    move.run({ learnerIds: [learner.id], classId });
  }

  async function askToRemove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('teach.learner.removeQuestion', { name }),
      body: t('teach.learner.removeHint'),
      action: t('teach.learner.removeAction'),
      destructive: true,
    });
    if (confirmed) removal.run({ learnerIds: [learner.id], classId: null });
  }

  return (
    <>
      {otherClasses.length > 0 && (
        <IconButton
          icon="swap-horizontal"
          label={t('teach.learner.move')}
          busy={move.busy}
          onPress={() => setChoosing(true)}
        />
      )}
      <IconButton
        icon="person-remove-outline"
        label={t('teach.learner.remove')}
        busy={removal.busy}
        onPress={askToRemove}
      />
      <Sheet title={t('teach.learner.move')} visible={choosing} onClose={() => setChoosing(false)}>
        <Text tone="muted">{t('teach.learner.moveHint')}</Text>
        {otherClasses.map((other) => (
          <ListRow key={other.id} title={other.name} onPress={() => moveTo(other.id)} />
        ))}
      </Sheet>
    </>
  );
}
