import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { compareNames } from '@/domain/names';
import { csvForExcel } from '@/domain/videos/csv';
import type { TrackingRow } from '@/domain/videos/tracking';
import { useDates } from '@/hooks/useDates';
import { type Task, useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';

/** Offers the rows to the share sheet, by learner, in a file that carries `name`. */
export function useShareCsv(
  name: string,
  readRows: () => Promise<TrackingRow[]> | TrackingRow[],
): Task<void> {
  const { t } = useTranslation();
  const { files } = useServices();
  const { today, dayOf } = useDates();

  /** A term has thousands of rows, so each word is translated once, ahead of them. */
  function tableOf(rows: TrackingRow[]): Record<string, string | number>[] {
    const words = t('tracking', { returnObjects: true });
    const dates = t('lessonEditor.assignment', { returnObjects: true });
    const lessonWord = t('videos.lesson');
    return rows.map(({ learner, lesson, assignment, progress, standing, percent }) => ({
      [words.export.learner]: learner.displayName,
      [words.export.email]: learner.email,
      [lessonWord]: lesson.title,
      [dates.assignedOn]: assignment.assignedOn,
      [dates.dueOn]: assignment.dueOn,
      [words.friday]: assignment.isFriday ? words.export.yes : words.export.no,
      [words.export.standing]: words.standings[standing],
      [words.export.percent]: percent,
      [words.export.completedOn]: progress?.completedAt ? dayOf(progress.completedAt) : '',
    }));
  }

  return useTask(async () => {
    const rows = [...(await readRows())];
    if (rows.length === 0) return showToast(t('tracking.export.nothing'), 'wrong');
    rows.sort((first, second) =>
      compareNames(first.learner.displayName, second.learner.displayName),
    );
    await files.share({
      name: t('tracking.export.fileName', { name, day: today }),
      mimeType: 'text/csv',
      text: csvForExcel(tableOf(rows), getLocales()[0].decimalSeparator),
    });
  });
}
