import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

type Props = {
  title: string;
  /** The next step, in a line. */
  hint?: string;
  illustration?: IllustrationName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({
  title,
  hint,
  illustration,
  icon = 'search',
  action,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column centered style={styles.state}>
      <View style={styles.halo}>
        {illustration ? (
          <Illustration name={illustration} size={56} />
        ) : (
          <Icon name={icon} tone="accent" size={40} />
        )}
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" centered>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  halo: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: tint(theme.accent),
  },
}));
