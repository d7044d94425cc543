const en = {};

const tr: typeof en = {};

export const lessonEditor = { en, tr };
