import { callable } from '../callable';
import { syncActions } from './syncActions';

export const sync = callable('sync', syncActions);
