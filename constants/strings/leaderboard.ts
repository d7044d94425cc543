const en = {};

const tr: typeof en = {};

export const leaderboard = { en, tr };
