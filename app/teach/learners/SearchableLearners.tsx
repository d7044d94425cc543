import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, List, SearchField } from '@/components/ui';
import type { User } from '@/domain/documents/people';
import { searchFor } from '@/domain/names';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

type Props = {
  learners: User[];
  renderRow: (learner: User) => ReactElement;
  /** Stands above the rows that match the search. */
  renderHeader?: (matches: User[]) => ReactElement;
  empty: ReactElement;
};

export function SearchableLearners({
  learners,
  renderRow,
  renderHeader,
  empty,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isMatch = searchFor(typed);
  const matches = learners.filter(({ displayName, email }) => isMatch(displayName, email));
  const noMatches = <EmptyState title={t('common.noMatches')} hint={t('common.noMatchesHint')} />;
  return (
    <>
      {learners.length > 0 && (
        <SearchField label={t('teach.learners.search')} value={typed} onChange={setTyped} />
      )}
      <List
        items={matches}
        renderRow={renderRow}
        header={matches.length > 1 ? renderHeader?.(matches) : undefined}
        empty={learners.length > 0 ? noMatches : empty}
        onRefresh={useRefreshScreen()}
      />
    </>
  );
}
