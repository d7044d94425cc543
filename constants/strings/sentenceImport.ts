const en = {};

const tr: typeof en = {};

export const sentenceImport = { en, tr };
