const en = {};

const tr: typeof en = {};

export const teach = { en, tr };
