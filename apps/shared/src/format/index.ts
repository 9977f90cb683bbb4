export * from './text';
export * from './useFormatters';
export { RIALS_PER_UNIT } from './numbers';
