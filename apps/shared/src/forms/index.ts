export * from './FormTextField';
export * from './serverErrors';
export * from './textSchema';
export * from './useDebouncedSearchText';
