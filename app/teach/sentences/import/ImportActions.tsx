import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ProgressBar } from '@/components/ui';
import type { ImportPlan } from '@/domain/sentences/import/planImport';

import type { Progress } from './importSentences';

type Props = {
  plan: ImportPlan;
  progress: Progress | null;
  saving: boolean;
  onSave: () => void;
  onStartOver: () => void;
};

export function ImportActions({
  plan,
  progress,
  saving,
  onSave,
  onStartOver,
}: Props): ReactElement {
  const { t } = useTranslation();
  const count = plan.added.length + plan.updated.length;
  const { saved, total } = progress ?? { saved: 0, total: count };

  if (saving) {
    return (
      <>
        <Notice icon="cloud-upload-outline" title={t('sentenceImport.saving', { saved, total })} />
        <ProgressBar fraction={saved / total} />
      </>
    );
  }

  return (
    <>
      {progress && (
        <Notice
          tone="wrong"
          icon="alert-circle"
          title={t('sentenceImport.stopped', { saved, total })}
          body={t('sentenceImport.stoppedHint')}
        />
      )}
      {count > 0 && (
        <Button
          label={progress ? t('common.retry') : t('sentenceImport.save', { count })}
          onPress={onSave}
        />
      )}
      <Button variant="quiet" label={t('sentenceImport.startOver')} onPress={onStartOver} />
    </>
  );
}
