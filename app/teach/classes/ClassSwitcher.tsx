import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon, ListRow, Sheet, Tappable, Text } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useClasses } from '@/contexts/classes';
import { themedStyles } from '@/hooks/useTheme';

/** Names the class that a teacher's screens show, and opens her others. */
export function ClassSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { all, current, choose } = useClasses();
  const [open, setOpen] = useState(false);
  if (!current) return null;

  function switchTo(classId: string): void {
    setOpen(false);
    choose(classId);
  }

  function addClass(): void {
    setOpen(false);
    navigation.navigate('ClassEditor', {});
  }

  return (
    <>
      <Tappable
        aria-label={t('teach.classes.switch', { name: current.name })}
        onPress={() => setOpen(true)}
        style={styles.pill}
      >
        {/* A teacher's classes often differ only in the level at the end of their names. */}
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {current.name}
        </Text>
        <Icon name="chevron-down" tone="muted" size={16} />
      </Tappable>
      <Sheet title={t('teach.classes.choose')} visible={open} onClose={() => setOpen(false)}>
        {all.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={id === current.id ? t('teach.classes.current') : undefined}
            trailing={id === current.id && <Icon name="checkmark-circle" tone="accent" size={24} />}
            onPress={() => switchTo(id)}
          />
        ))}
        <Button label={t('teach.classes.new')} icon="add" variant="quiet" onPress={addClass} />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    minHeight: SIZE.tap,
    maxWidth: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  name: { flexShrink: 1 },
}));
