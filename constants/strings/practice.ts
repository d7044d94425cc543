const en = {};

const tr: typeof en = {};

export const practice = { en, tr };
