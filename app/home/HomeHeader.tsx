import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useUser } from '@/contexts/session';
import type { Instant } from '@/domain/fields';
import { useClock } from '@/hooks/useClock';

/** By the phone's clock, not class time: a greeting belongs to where the person is. */
function partOfDay(now: Instant): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [firstName] = useUser().displayName.split(/\s/);
  const greeting = useClock(partOfDay);
  return (
    <Row style={styles.header}>
      <Column gap="none" fill>
        <Text tone="muted" numberOfLines={1}>
          {t(`home.greetings.${greeting}`)}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {firstName}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACE.sm } });
