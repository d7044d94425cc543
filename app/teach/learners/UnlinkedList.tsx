import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import type { User } from '@/domain/documents/people';

import { LinkButtons } from './LinkButtons';
import { SearchableLearners } from './SearchableLearners';
import { UnlinkedRow } from './UnlinkedRow';
import type { UnlinkedGroup } from './useUnlinkedLearners';

type Props = { learners: User[]; group: UnlinkedGroup };

export function UnlinkedList({ learners, group }: Props): ReactElement {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  // Another teacher may have linked someone since they were ticked here.
  const tickedIds = learners.map(({ id }) => id).filter((id) => ticked[id]);

  function tick(some: User[], value: boolean): void {
    setTicked({ ...ticked, ...Object.fromEntries(some.map(({ id }) => [id, value])) });
  }

  function renderTickAll(shown: User[]): ReactElement {
    const allTicked = shown.every(({ id }) => ticked[id]);
    return (
      <Button
        variant="quiet"
        label={t(allTicked ? 'teach.learners.selectNone' : 'teach.learners.selectAll')}
        onPress={() => tick(shown, !allTicked)}
      />
    );
  }

  return (
    <>
      <SearchableLearners
        learners={learners}
        renderHeader={renderTickAll}
        renderRow={(learner) => (
          <UnlinkedRow
            learner={learner}
            ticked={ticked[learner.id] ?? false}
            onChange={(value) => tick([learner], value)}
          />
        )}
        empty={
          <EmptyState
            illustration="waiting"
            title={t(`teach.learners.${group}.empty`)}
            hint={t(`teach.learners.${group}.emptyHint`)}
          />
        }
      />
      {learners.length > 0 && (
        <LinkButtons learnerIds={tickedIds} canDismiss={group === 'waiting'} />
      )}
    </>
  );
}
