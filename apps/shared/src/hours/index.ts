export * from './hoursDraft';
export * from './openState';
