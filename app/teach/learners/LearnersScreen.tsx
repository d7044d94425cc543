import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { Chips, Column, Header, Loaded, Screen } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useClassLearners } from '@/hooks/useClassLearners';

import { ClassSwitcher } from '../classes/ClassSwitcher';
import { ClassList } from './ClassList';
import { UnlinkedList } from './UnlinkedList';
import { useUnlinkedLearners } from './useUnlinkedLearners';

const GROUPS = ['inClass', 'waiting', 'dismissed'] as const;
export type LearnerGroup = (typeof GROUPS)[number];

export function LearnersScreen({ navigation, route }: ScreenProps<'Learners'>): ReactElement {
  const { t } = useTranslation();
  const group = route.params?.group ?? 'inClass';
  const groups = {
    inClass: useClassLearners(),
    waiting: useUnlinkedLearners('waiting'),
    dismissed: useUnlinkedLearners('dismissed'),
  };
  const choices = GROUPS.map((value) => {
    const name = t(`teach.learners.${value}.name`);
    const size = groups[value].data?.length;
    return { value, label: size ? `${name} ${size}` : name };
  });

  return (
    <Screen
      header={
        <Header title={t('teach.rows.Learners')}>
          <ClassSwitcher />
        </Header>
      }
    >
      <Chips
        choices={choices}
        value={group}
        onChange={(chosen) => navigation.setParams({ group: chosen })}
      />
      <Column key={group} gap="sm" fill style={styles.group}>
        <Loaded from={groups[group]}>
          {(learners) =>
            group === 'inClass' ? (
              <ClassList learners={learners} />
            ) : (
              <UnlinkedList learners={learners} group={group} />
            )
          }
        </Loaded>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { paddingBottom: SPACE.md } });
