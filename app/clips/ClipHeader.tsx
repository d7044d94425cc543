import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Header } from '@/components/ui';
import type { ClipProgress } from '@/domain/clips/progress';

export function ClipHeader({ title, clip }: { title: string; clip: ClipProgress }): ReactElement {
  const { t } = useTranslation();
  const { item, number, total } = clip;
  return (
    <Header title={title}>
      <Badge tone="accent" label={t('clips.place', { level: item.level, number, total })} />
    </Header>
  );
}
