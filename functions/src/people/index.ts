export { claimPushToken } from './claimPushToken';
export { deleteAccount } from './deleteAccount';
export { dismissLearners } from './dismissLearners';
export { placeLearners } from './placeLearners';
export { register } from './register';
export { rename } from './rename';
export { setPageAndLevel } from './setPageAndLevel';
