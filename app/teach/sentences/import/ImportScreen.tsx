import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen } from '@/components/ui';
import { useClass } from '@/contexts/classes';

import { ImportActions } from './ImportActions';
import { ImportPreview } from './ImportPreview';
import { ImportSource } from './ImportSource';
import { RefusalNotice } from './RefusalNotice';
import { useImport } from './useImport';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const [pasted, setPasted] = useState('');
  const hasPasted = pasted.trim() !== '';
  const { preview, refusal, progress, checkPasted, checkFile, save, startOver } =
    useImport(hasPasted);
  const header = <Header title={t('sentenceImport.title')} subtitle={useClass().name} />;

  if (preview) {
    return (
      <Screen
        header={header}
        footer={
          <ImportActions
            plan={preview.plan}
            progress={progress}
            saving={save.busy}
            onSave={() => save.run(preview.reading)}
            onStartOver={startOver}
          />
        }
      >
        <ImportPreview plan={preview.plan} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('sentenceImport.check')}
          disabled={!hasPasted || checkFile.busy}
          busy={checkPasted.busy}
          onPress={() => checkPasted.run(pasted)}
        />
      }
    >
      {refusal && <RefusalNotice refusal={refusal} />}
      <ImportSource pasted={pasted} onPaste={setPasted} chooseFile={checkFile} />
    </Screen>
  );
}
