const en = {};

const tr: typeof en = {};

export const listening = { en, tr };
