import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing } from '@/components/ui';
import { countAnswered } from '@/domain/study/draft';
import type { Work } from '@/domain/study/work';

/** The questions answered so far, and the score once submitted. */
export function WorkRing({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  if (work.submission?.state === 'submitted') {
    const value = work.submission.scorePct;
    return (
      <ProgressRing tone="right" fraction={value / 100} label={t('common.percent', { value })} />
    );
  }
  const answered = countAnswered(work.answers);
  const total = work.assignment.prompts.length;
  return <ProgressRing fraction={answered / total} label={`${answered}/${total}`} />;
}
