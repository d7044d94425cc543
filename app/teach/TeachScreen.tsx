import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  Header,
  Illustration,
  ListRow,
  Screen,
  Scroll,
  SectionTitle,
} from '@/components/ui';

import { ClassSwitcher } from './classes/ClassSwitcher';

const SECTIONS = [
  {
    name: 'learners',
    rows: [
      { route: 'Learners', illustration: 'learners' },
      { route: 'Classes', illustration: 'school' },
    ],
  },
  {
    name: 'content',
    rows: [
      { route: 'LessonLibrary', illustration: 'video' },
      { route: 'AssignmentLibrary', illustration: 'assignment' },
      { route: 'Sentences', illustration: 'wordGame' },
      { route: 'DictationLibrary', illustration: 'dictation' },
      { route: 'ListeningLibrary', illustration: 'listening' },
      { route: 'MusicLibrary', illustration: 'music' },
    ],
  },
  { name: 'motivation', rows: [{ route: 'MotivationSchedule', illustration: 'motivation' }] },
] as const;

export function TeachScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <Header title={t('common.tabs.Teach')} leave="none">
          <ClassSwitcher />
        </Header>
      }
    >
      <Scroll>
        {SECTIONS.map(({ name, rows }) => (
          <Column key={name} gap="sm">
            <SectionTitle title={t(`teach.sections.${name}`)} />
            {rows.map(({ route, illustration }) => (
              <ListRow
                key={route}
                title={t(`teach.rows.${route}`)}
                subtitle={t(`teach.hints.${route}`)}
                leading={<Illustration name={illustration} size={32} />}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </Column>
        ))}
      </Scroll>
    </Screen>
  );
}
