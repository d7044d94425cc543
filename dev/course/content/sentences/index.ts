import { ABOUT_ME } from './aboutMe';
import { EVERY_DAY } from './everyDay';
import { HOME_AND_FOOD } from './homeAndFood';
import { OUT_AND_ABOUT } from './outAndAbout';

/** The coursebook's four units, five pages each. */
export const SENTENCES = [...ABOUT_ME, ...HOME_AND_FOOD, ...EVERY_DAY, ...OUT_AND_ABOUT];
