import { initializeApp } from 'firebase-admin/app';

initializeApp();

export * from './chat';
export * from './jobs';
export * from './people';
export * from './study';
export * from './sync';
