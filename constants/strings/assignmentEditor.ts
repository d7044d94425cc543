const en = {};

const tr: typeof en = {};

export const assignmentEditor = { en, tr };
