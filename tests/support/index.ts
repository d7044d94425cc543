export * from './backend';
export * from './content';
export * from './people';
export * from './person';
export * from './samples';
