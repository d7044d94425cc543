import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askToConfirm, declineQuestion, type Question } from './useConfirmation';
import { useMicrophoneOn } from './useMicrophoneOn';

/** Asks before unsaved changes are left behind. Gives a function that leaves without asking. */
export function useLeaveGuard(hasChanges: boolean, ownQuestion?: Question): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = useMicrophoneOn();
  const finished = useRef(false);

  usePreventRemove(hasChanges || recording, async ({ data }) => {
    const question = ownQuestion ?? t('common.discard', { returnObjects: true });
    if (finished.current || (await askToConfirm({ ...question, destructive: true })))
      navigation.dispatch(data.action);
  });

  return () => {
    finished.current = true;
    // A slow save can end under the question, or under a screen that a notification has opened.
    declineQuestion();
    navigation.dispatch((stack) => ({ ...CommonActions.goBack(), target: stack.key }));
  };
}
