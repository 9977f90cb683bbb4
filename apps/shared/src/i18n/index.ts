export * from './createI18n';
export * from './useErrorMessage';
export * from './useLanguage';
export { common as commonEn } from './en';
export { common as commonFa } from './fa';
