const en = {};

const tr: typeof en = {};

export const tracking = { en, tr };
