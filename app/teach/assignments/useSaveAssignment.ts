import { useState } from 'react';

import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import { audioPathsOf } from '@/domain/study/questions';
import type { QuestionInput } from '@/domain/study/validAssignment';
import type { Task } from '@/hooks/useTask';
import { type PathFor, type Upload, useUploadTask } from '@/hooks/useUploadTask';
import { newId } from '@/services/newId';

import { type AssignmentValues, keyOf, type QuestionValues } from './assignmentValues';
import { fetchAudioPaths, type SavedAssignment } from './useClassAssignments';

async function withAudioUploaded(
  question: QuestionValues,
  pathFor: PathFor,
): Promise<QuestionInput> {
  const { id, prompt, kind, audioTrUrl, audioEnUrl } = question;
  return {
    id,
    prompt,
    kind,
    ...keyOf(question),
    audioTrUrl: audioTrUrl && (await pathFor(audioTrUrl.source, 'audio')),
    audioEnUrl: audioEnUrl && (await pathFor(audioEnUrl.source, 'audio')),
  };
}

export function useSaveAssignment(
  saved: SavedAssignment | undefined,
  onDone: () => void,
): Task<AssignmentValues> & Upload {
  const { callServer, database } = useSession();
  const classId = useClass().id;
  const [id] = useState(() => saved?.id ?? newId());

  async function save(values: AssignmentValues, pathFor: PathFor): Promise<void> {
    const questions: QuestionInput[] = [];
    for (const question of values.questions) {
      questions.push(await withAudioUploaded(question, pathFor));
    }
    await callServer('saveAssignment', { ...values, id, classId, questions });
  }

  return useUploadTask(save, {
    changes: ['studyAssignments'],
    savedFiles: saved && {
      paths: audioPathsOf(saved.questions),
      fetchPaths: () => fetchAudioPaths(database, saved),
    },
    onDone,
  });
}
