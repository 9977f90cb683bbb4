export * from './openState';
