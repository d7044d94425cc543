import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const LEAVE_ICONS = { back: 'chevron-back', close: 'close' } as const;

type Props = {
  title: string;
  subtitle?: string;
  /** A tab has no way back, and a larger title. */
  leave?: 'back' | 'close' | 'none';
  /** Counters and buttons, on the right. */
  children?: ReactNode;
};

export function Header({ title, subtitle, leave = 'back', children }: Props): ReactElement {
  return (
    <Row style={styles.header}>
      {leave !== 'none' && <LeaveButton way={leave} />}
      <Column gap="none" fill>
        <Text role="heading" variant={leave === 'none' ? 'title' : 'heading'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

function LeaveButton({ way }: { way: keyof typeof LEAVE_ICONS }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={LEAVE_ICONS[way]}
      label={t(`common.${way}`)}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.header, paddingVertical: SPACE.sm },
});
