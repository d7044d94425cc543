import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTile } from '@/components/ui';
import type { ClipProgress } from '@/domain/clips/progress';
import type { PracticeResult } from '@/domain/documents/practice';
import type { Loadable } from '@/hooks/loadable';

import { useKeepClips } from './useKeepClips';

type Props = { kind: PracticeResult['kind']; clips: Loadable<ClipProgress[]>; onPress: () => void };

export function ClipTile({ kind, clips, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  useKeepClips(`${kind}Items`);

  function caption(): string {
    if (!clips.data) return t(clips.error ? 'common.loadFailed' : 'common.loading');
    const total = clips.data.length;
    if (total === 0) return t('clips.empty');
    const done = clips.data.filter(({ rewardedToday }) => rewardedToday).length;
    return done === 0
      ? t(`${kind}.available`, { count: total })
      : t('clips.doneToday', { done, total });
  }

  return (
    <LargeTile
      illustration={kind}
      title={t(`${kind}.title`)}
      caption={caption()}
      onPress={onPress}
    />
  );
}
