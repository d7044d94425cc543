const en = {};

const tr: typeof en = {};

export const music = { en, tr };
