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

  function cellsOf(row: TrackingRow): Record<string, string | number> {
    const { learner, lesson, assignment, progress } = row;
    return {
      [t('tracking.export.learner')]: learner.displayName,
      [t('tracking.export.email')]: learner.email,
      [t('videos.lesson')]: lesson.title,
      [t('lessonEditor.assignment.assignedOn')]: assignment.assignedOn,
      [t('lessonEditor.assignment.dueOn')]: assignment.dueOn,
      [t('tracking.friday')]: t(assignment.isFriday ? 'tracking.export.yes' : 'tracking.export.no'),
      [t('tracking.export.standing')]: t(`tracking.standings.${row.standing}`),
      [t('tracking.export.percent')]: row.percent,
      [t('tracking.export.completedOn')]: progress?.completedAt ? dayOf(progress.completedAt) : '',
    };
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
      text: csvForExcel(rows.map(cellsOf), getLocales()[0].decimalSeparator),
    });
  });
}
