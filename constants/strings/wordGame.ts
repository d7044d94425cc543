const en = {};

const tr: typeof en = {};

export const wordGame = { en, tr };
