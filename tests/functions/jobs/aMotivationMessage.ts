import { freshId, SAMPLE, save } from '@/tests/support';

export function aMotivationMessage({ id: classId, teacherId }, fields) {
  return save('motivationMessages', {
    id: freshId(),
    classId,
    teacherId,
    userId: null,
    audioUrl: SAMPLE.speech,
    durationSec: 3,
    ...fields,
  });
}
