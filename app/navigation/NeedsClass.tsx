import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen, Scroll } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { useUser } from '@/contexts/session';

import type { TabRoutes } from './stack';

/** Holds a tab back until the learner is linked, or the teacher has made a class. */
export function NeedsClass({
  tab,
  children,
}: {
  tab: keyof TabRoutes;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  if (useClasses().current || role === 'support') return children;
  return (
    <Screen header={<Header title={t(`common.tabs.${tab}`)} leave="none" />}>
      <Scroll>{role === 'teacher' ? <FirstClass /> : <Waiting />}</Scroll>
    </Screen>
  );
}

function Waiting(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="waiting"
      title={t('signIn.waiting')}
      hint={t('signIn.waitingHint', { name: useUser().displayName })}
    />
  );
}

function FirstClass(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="school"
      title={t('signIn.noClass')}
      hint={t('signIn.noClassHint')}
      action={{
        label: t('signIn.createClass'),
        onPress: () => navigation.navigate('ClassEditor', {}),
      }}
    />
  );
}
