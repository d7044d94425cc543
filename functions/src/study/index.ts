export { confirmSubmission } from './confirmSubmission';
export { deleteAssignment } from './deleteAssignment';
export { lockSubmission } from './lockSubmission';
export { saveAssignment } from './saveAssignment';
