export * from './AddButton';
export * from './FormAudio';
export * from './FormChips';
export * from './FormDay';
export * from './FormPicture';
export * from './FormText';
export * from './mediaFields';
export * from './SaveButton';
