export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  learnersInClass: 500,
  sentencesInClass: 5000,
  importBytes: 2 * MEGABYTE,
  transcriptWords: 120,
  typedCharacters: 2000,
  messageCharacters: 4000,
  notesCharacters: 20000,
  uploadBytes: { image: 10 * MEGABYTE, audio: 30 * MEGABYTE, video: 100 * MEGABYTE },
  actionsInSync: 100,
  nameCharacters: 60,
  titleCharacters: 120,
  sentenceCharacters: 300,
  optionCharacters: 120,
  linkCharacters: 2000,
  questions: 50,
  otherWordings: 10,
  page: 9999,
} as const;
