import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Button, Header, Icon, Illustration, ListRow, Screen, Scroll } from '@/components/ui';
import { useClasses } from '@/contexts/classes';

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>): ReactElement {
  const { t } = useTranslation();
  const { all, current } = useClasses();
  return (
    <Screen
      header={<Header title={t('teach.rows.Classes')} />}
      footer={
        <Button
          label={t('teach.classes.new')}
          icon="add"
          onPress={() => navigation.navigate('ClassEditor', {})}
        />
      }
    >
      <Scroll>
        {all.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={id === current?.id ? t('teach.classes.current') : undefined}
            leading={<Illustration name="school" />}
            trailing={<Icon name="create-outline" tone="muted" />}
            onPress={() => navigation.navigate('ClassEditor', { classId: id })}
          />
        ))}
      </Scroll>
    </Screen>
  );
}
