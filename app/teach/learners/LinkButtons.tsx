import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Text } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';

import { usePlaceLearners } from './usePlaceLearners';

type Props = { learnerIds: string[]; canDismiss: boolean };

export function LinkButtons({ learnerIds, canDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { callServer } = useSession();
  const { id: classId, name } = useClass();
  const count = learnerIds.length;

  const link = usePlaceLearners(({ learnerIds: linked }) =>
    showToast(t('teach.learners.linked', { count: linked.length })),
  );
  const dismiss = useTask(async () => {
    await callServer('dismissLearners', { learnerIds });
    showToast(t('teach.learners.movedToDismissed'));
  });

  return (
    <>
      <Text variant="caption" tone="muted" centered numberOfLines={2}>
        {t(count > 0 ? 'teach.learners.selected' : 'teach.learners.selectHint', { count, name })}
      </Text>
      <Row>
        {canDismiss && (
          <Button
            fill
            variant="secondary"
            label={t('teach.learners.dismiss')}
            busy={dismiss.busy}
            disabled={count === 0 || link.busy}
            onPress={dismiss.run}
          />
        )}
        <Button
          fill
          label={t('teach.learners.link')}
          busy={link.busy}
          disabled={count === 0 || dismiss.busy}
          onPress={() => link.run({ learnerIds, classId })}
        />
      </Row>
    </>
  );
}
