import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSession } from '@/contexts/session';
import type { Answers } from '@/domain/documents/study';
import { answersTo, type Draft, isAheadOf } from '@/domain/study/draft';
import type { Work } from '@/domain/study/work';
import { timeOfChange } from '@/domain/sync/timeOfChange';
import { useShowError } from '@/hooks/useErrors';
import { useInView } from '@/hooks/useInView';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { type Task, useTask } from '@/hooks/useTask';
import { catchUp } from '@/services/queries';

import { draftKey, readDraft } from './phoneDraft';

type Answering = {
  answers: Answers;
  /** Keeps the answer on the phone at once. */
  setAnswer: (questionId: string, answer: string) => void;
  /** Hands the draft to the outbox, if it has changed. Leaving the screen or the app does too. */
  sendDraft: () => void;
  lock: Task<void>;
};

export function useAnswering({ assignment, submission, answers: saved }: Work): Answering {
  const session = useSession();
  const { storage, outbox, callServer } = session;
  const showError = useShowError();
  const refresh = useRefreshScreen();
  const inView = useInView();
  const assignmentId = assignment.id;

  // Once the learner has answered here, no draft arriving from the server replaces their typing.
  const [edited, setEdited] = useState<Answers | null>(null);
  const answers = answersTo(assignment.prompts, edited ?? saved);
  const onPhone = readDraft(storage, assignmentId);
  const unsent = useRef(onPhone !== null && isAheadOf(onPhone, submission));

  function setAnswer(questionId: string, answer: string): void {
    const at = timeOfChange(Date.now(), submission?.draftedAt);
    const draft: Draft = { answers: { ...answers, [questionId]: answer }, at };
    unsent.current = true;
    setEdited(draft.answers);
    storage.write(draftKey(assignmentId), draft).catch(showError);
  }

  function sendDraft(): void {
    if (!unsent.current) return;
    unsent.current = false;
    outbox
      .add({ kind: 'draft', assignmentId, answers }, { after: submission?.draftedAt })
      .catch((error: unknown) => {
        unsent.current = true;
        showError(error);
      });
  }

  const sendOnLeaving = useEffectEvent(sendDraft);
  useEffect(() => {
    if (inView) return () => sendOnLeaving();
  }, [inView]);

  async function lockAnswers(): Promise<void> {
    await callServer('lockSubmission', { assignmentId, answers });
    unsent.current = false;
    await catchUp(session, 'submissions', { userId: session.uid });
    await storage.remove([draftKey(assignmentId)]);
  }

  const lock = useTask(lockAnswers, {
    // The teacher may have changed or closed the assignment since this phone last looked.
    onError: (error) => {
      showError(error);
      void refresh();
    },
  });

  return { answers, setAnswer, sendDraft, lock };
}
