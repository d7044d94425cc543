import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListRow } from '@/components/ui';
import type { User } from '@/domain/documents/people';

import { NoLearners } from './NoLearners';
import { PageAndLevelSheet } from './PageAndLevelSheet';
import { SearchableLearners } from './SearchableLearners';

export function ClassList({ learners }: { learners: User[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [settingAll, setSettingAll] = useState(false);
  return (
    <>
      <SearchableLearners
        learners={learners}
        renderRow={({ id, displayName, currentPage, level }) => (
          <ListRow
            title={displayName}
            subtitle={t('teach.pageAndLevel.summary', { page: currentPage, level })}
            leading={<Avatar name={displayName} />}
            onPress={() => navigation.navigate('Learner', { learnerId: id })}
          />
        )}
        empty={<NoLearners />}
      />
      {learners.length > 0 && (
        <Button
          label={t('teach.pageAndLevel.forAll')}
          icon="book-outline"
          onPress={() => setSettingAll(true)}
        />
      )}
      {settingAll && <PageAndLevelSheet learner={null} onClose={() => setSettingAll(false)} />}
    </>
  );
}
