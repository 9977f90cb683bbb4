import * as en from './en';
import * as fa from './fa';

/** One i18next namespace per file. */
export const resources = { en: { ...en }, fa: { ...fa } };
