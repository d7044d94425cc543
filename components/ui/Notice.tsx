import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, tint, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

type Props = { title: string; body?: string; tone?: Tone; icon?: IconName; trailing?: ReactNode };

/** A tinted message that stays on the screen. */
export function Notice({ title, body, tone = 'accent', icon, trailing }: Props): ReactElement {
  const backgroundColor = tint(useTheme()[tone]);
  return (
    <Row gap="md" aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={22} />}
      <Column gap="none" fill>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {body ? <Text variant="caption">{body}</Text> : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACE.md, borderRadius: RADIUS.md } });
