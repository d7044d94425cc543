import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo, type ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; tone?: Tone };

export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme()[tone]} aria-hidden />;
});
