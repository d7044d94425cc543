import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useUser } from '@/contexts/session';
import type { PushTarget } from '@/domain/pushTarget';

/** Opens what a tapped notification names. */
export function usePushEvents(): void {
  const { push } = useServices();
  const { classId } = useUser();
  const navigation = useNavigation();

  useEffect(() => {
    function open({ kind, id }: PushTarget): void {
      if (kind === 'chat') navigation.navigate('Thread', { threadId: id });
      if (kind === 'motivation') navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      if (kind === 'assignment' && classId) navigation.navigate('Assignment', { assignmentId: id });
    }

    return push.onReceive(({ target, tapped }) => {
      if (tapped) open(target);
    });
  }, [classId, navigation, push]);
}
