const en = {};

const tr: typeof en = {};

export const motivation = { en, tr };
