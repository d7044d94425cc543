import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoLearners(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="learners"
      title={t('teach.learners.inClass.empty')}
      hint={t('teach.learners.inClass.emptyHint')}
      action={{
        label: t('teach.learners.showWaiting'),
        onPress: () => navigation.navigate('Learners', { group: 'waiting' }),
      }}
    />
  );
}
