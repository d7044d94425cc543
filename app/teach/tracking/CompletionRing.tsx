import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '@/components/ui';
import type { Completion } from '@/domain/videos/tracking';

/** Past this, "485/500" does not fit in the ring, and a percentage stands in for it. */
const LARGEST_TOTAL_SHOWN = 99;

type Props = { completion: Completion | undefined; size?: 'small' | 'medium' };

export function CompletionRing({ completion, size }: Props): ReactElement {
  const { t } = useTranslation();
  if (!completion) return <ProgressRing size={size} fraction={0} label="–" />;
  const { watched, total } = completion;
  const label =
    total > LARGEST_TOTAL_SHOWN
      ? t('common.percent', { value: Math.floor((watched * 100) / total) })
      : `${watched}/${total}`;
  return (
    <View accessible aria-label={t('tracking.completion', completion)}>
      <ProgressRing
        size={size}
        tone="right"
        fraction={total > 0 ? watched / total : 0}
        label={label}
      />
    </View>
  );
}
