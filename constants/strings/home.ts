const en = {};

const tr: typeof en = {};

export const home = { en, tr };
