/** Why the server said no for good. Each has its words in the app's strings. */
export const REFUSALS = [
  'invalid',
  'notAllowed',
  'notFound',
  'noAccount',
  'notLearner',
  'notLinked',
  'alreadyLinked',
  'classFull',
  'classHasLearners',
  'assignmentClosed',
  'questionsChanged',
  'questionsFrozen',
  'audioMissing',
  'notLocked',
  'alreadyReminded',
] as const;

export type Refusal = (typeof REFUSALS)[number];
