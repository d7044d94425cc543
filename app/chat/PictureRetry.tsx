import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

export function PictureRetry({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button variant="secondary" icon="refresh" label={t('common.media.failed')} onPress={onPress} />
  );
}
