const en = {};

const tr: typeof en = {};

export const profile = { en, tr };
