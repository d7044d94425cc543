export { markThreadRead } from './markThreadRead';
export { onMessage } from './onMessage';
export { remindToWatch } from './remindToWatch';
