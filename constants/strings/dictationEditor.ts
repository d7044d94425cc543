const en = {};

const tr: typeof en = {};

export const dictationEditor = { en, tr };
