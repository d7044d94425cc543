const en = {};

const tr: typeof en = {};

export const videos = { en, tr };
