const en = {};

const tr: typeof en = {};

export const chat = { en, tr };
