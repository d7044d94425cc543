/** The options of a multiple-choice question, in the order shown. */
export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

export const FEWEST_OPTIONS = 2;
