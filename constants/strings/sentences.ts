const en = {};

const tr: typeof en = {};

export const sentences = { en, tr };
