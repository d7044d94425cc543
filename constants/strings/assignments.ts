const en = {};

const tr: typeof en = {};

export const assignments = { en, tr };
