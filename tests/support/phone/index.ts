export { passTime } from './clock';
export { fill, press } from './gestures';
export { audio } from './mocks/audio';
export { pickDay } from './mocks/datePicker';
export { finishSpeaking, speak } from './mocks/speech';
export { video } from './mocks/video';
export { renderApp } from './renderApp';
