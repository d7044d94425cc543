import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { LIMITS } from '@/domain/limits';
import type { BadRow, Place } from '@/domain/sentences/import/types';

const MOST_CHARACTERS_QUOTED = 80;

function shortened(value: string): string {
  return value.length > MOST_CHARACTERS_QUOTED
    ? `${value.slice(0, MOST_CHARACTERS_QUOTED)}…`
    : value;
}

export function BadRowCard({ row }: { row: BadRow }): ReactElement {
  const { t } = useTranslation();

  function nameOf({ sheet, line }: Place): string {
    return sheet === null
      ? t('sentenceImport.row', { line })
      : t('sentenceImport.rowInSheet', { sheet, line });
  }

  return (
    <Notice
      tone="wrong"
      icon="alert-circle"
      title={row.column ? `${nameOf(row)} · ${t(`sentences.fields.${row.column}`)}` : nameOf(row)}
      body={t(`sentenceImport.problems.${row.problem}`, {
        value: shortened(row.value),
        limit: row.limit,
        lastPage: LIMITS.page,
        other: row.repeats && nameOf(row.repeats),
      })}
    />
  );
}
