import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, Notice, Screen, Scroll, SectionTitle } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { useTask } from '@/hooks/useTask';
import { catchUp } from '@/services/queries';

import { MarkedAnswers, type MarkedWork } from './MarkedAnswers';

export function CheckStep({ assignment, submission }: MarkedWork): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useTask(async () => {
    await session.callServer('confirmSubmission', { assignmentId: assignment.id });
    await catchUp(session, 'submissions', { userId: session.uid });
  });

  return (
    <Screen
      header={<Header title={t('assignments.check.title')} leave="close" />}
      footer={
        <Button label={t('assignments.check.confirm')} busy={confirm.busy} onPress={confirm.run} />
      }
    >
      <Scroll>
        <Notice
          icon="lock-closed"
          title={t('assignments.check.locked')}
          body={t('assignments.check.lockedHint')}
        />
        <SectionTitle title={assignment.title} />
        <MarkedAnswers
          assignment={assignment}
          submission={submission}
          givenLabel={t('assignments.yourAnswer')}
        />
      </Scroll>
    </Screen>
  );
}
