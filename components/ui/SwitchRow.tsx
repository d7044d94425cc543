import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { OVERLAY, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ListRow } from './ListRow';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  const theme = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          hitSlop={SPACE.md}
          thumbColor={OVERLAY.text}
          trackColor={{ true: theme.accent, false: theme.muted }}
        />
      }
    />
  );
}
