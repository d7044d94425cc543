import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import { COLUMNS, type ImportRefusal } from '@/domain/sentences/import/types';

export function RefusalNotice({ refusal }: { refusal: ImportRefusal }): ReactElement {
  const { t } = useTranslation();
  const column = COLUMNS.find((name) => name === refusal.value);
  return (
    <Notice
      tone="wrong"
      icon="alert-circle"
      title={t('sentenceImport.refused')}
      body={t(`sentenceImport.refusals.${refusal.problem}`, {
        value: refusal.value,
        column: column && t(`sentences.fields.${column}`),
        megabytes: LIMITS.importBytes / MEGABYTE,
        limit: LIMITS.sentencesInClass,
      })}
    />
  );
}
