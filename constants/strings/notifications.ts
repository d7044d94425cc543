const en = {};

const tr: typeof en = {};

export const notifications = { en, tr };
