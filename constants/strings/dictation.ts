const en = {};

const tr: typeof en = {};

export const dictation = { en, tr };
