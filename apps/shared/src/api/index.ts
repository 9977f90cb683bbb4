export type * from './schema.gen';
export * from './apiError';
export * from './httpClient';
export * from './limits.gen';
export * from './paging';
export * from './privateImage';
