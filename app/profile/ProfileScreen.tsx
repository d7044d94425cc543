import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinCounter } from '@/components/Coins';
import { LanguageChoice } from '@/components/LanguageChoice';
import { PersonCard } from '@/components/PersonCard';
import {
  Badge,
  Header,
  Icon,
  IconButton,
  ListRow,
  Screen,
  Scroll,
  SectionTitle,
} from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { useUser } from '@/contexts/session';

import { NotificationSettings } from '../notifications/NotificationSettings';
import { DeleteAccountButton } from './DeleteAccountButton';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { current } = useClasses();
  const isLearner = user.role === 'learner';
  return (
    <Screen
      header={
        <Header
          title={t('common.tabs.Profile')}
          subtitle={isLearner ? current?.name : undefined}
          leave="none"
        >
          {isLearner && <CoinCounter />}
        </Header>
      }
    >
      <Scroll>
        <PersonCard
          person={user}
          trailing={
            <IconButton
              icon="pencil"
              label={t('profile.changeName')}
              onPress={() => navigation.navigate('NameEditor')}
            />
          }
        >
          <Badges />
        </PersonCard>
        <SectionTitle title={t('common.language')} />
        <LanguageChoice />
        <NotificationSettings />
        <SectionTitle title={t('profile.account')} />
        <ListRow
          title={t('profile.privacy')}
          leading={<Icon name="shield-checkmark-outline" tone="accent" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutButton />
        <DeleteAccountButton />
      </Scroll>
    </Screen>
  );
}

function Badges(): ReactElement {
  const { t } = useTranslation();
  const { role, level, classId, currentPage } = useUser();
  if (role !== 'learner') return <Badge tone="accent" label={t(`profile.roles.${role}`)} />;
  return (
    <>
      <Badge tone="accent" icon="school-outline" label={t('profile.level', { level })} />
      {classId !== null && (
        <Badge tone="accent" icon="book-outline" label={t('common.page', { page: currentPage })} />
      )}
    </>
  );
}
