export { passTime } from './clock';
export { audio } from './mocks/audio';
export { pickDay } from './mocks/datePicker';
export { finishSpeaking, speak } from './mocks/speech';
export { video } from './mocks/video';
export { press } from './press';
export { renderApp } from './renderApp';
