import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askToConfirm, declineQuestion } from './useConfirmation';
import { useMicrophoneOn } from './useMicrophoneOn';

/** Asks before unsaved changes are left behind. Gives a function that leaves without asking. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = useMicrophoneOn();
  const finished = useRef(false);

  usePreventRemove(hasChanges || recording, async ({ data }) => {
    const question = { ...t('common.discard', { returnObjects: true }), destructive: true };
    if (finished.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    finished.current = true;
    // A slow save can end under the question, or under a screen that a notification has opened.
    declineQuestion();
    navigation.dispatch((stack) => ({ ...CommonActions.goBack(), target: stack.key }));
  };
}
