import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Tappable, Text, UnreadCount } from '@/components/ui';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { useUnreadCount } from '../chat/useUnreadCount';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Videos', icon: 'play-circle' },
  { name: 'Practice', icon: 'game-controller' },
  { name: 'Teach', icon: 'school' },
  { name: 'Chat', icon: 'chatbubbles' },
  { name: 'Profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.filter(({ name }) => state.routeNames.includes(name)).map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          active={state.routeNames[state.index] === tab.name}
          unread={tab.name === 'Chat' ? unread : 0}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

type TabButtonProps = {
  tab: (typeof TABS)[number];
  active: boolean;
  unread: number;
  onPress: () => void;
};

function TabButton({ tab, active, unread, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${tab.name}`);
  const tone = active ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? `${label}, ${t('common.unread', { count: unread })}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={active ? tab.icon : `${tab.icon}-outline`} tone={tone} size={23} />
      <Text
        variant={active ? 'label' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.unread}>
        <UnreadCount count={unread} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACE.sm },
  label: { fontSize: 12 },
  unread: { position: 'absolute', top: 2, left: '55%' },
}));
