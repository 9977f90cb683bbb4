/** The environment variables that Babel inlines into the phone bundle. See .env.example. */
const settingNames = ['DOROBAR_API_URL', 'MAPBOX_ACCESS_TOKEN'];

/** Throws an error that names the invalid variable, which fails the bundle. */
function validateSettings({ DOROBAR_API_URL = '', MAPBOX_ACCESS_TOKEN }, { isRelease }) {
  if (isRelease && !(DOROBAR_API_URL.startsWith('https://') && URL.canParse(DOROBAR_API_URL))) {
    throw new Error(
      `DOROBAR_API_URL must be an https URL in a release build, got "${DOROBAR_API_URL}". Set it in apps/mobile/.env.`,
    );
  }
  if (MAPBOX_ACCESS_TOKEN && !MAPBOX_ACCESS_TOKEN.startsWith('pk.')) {
    throw new Error('MAPBOX_ACCESS_TOKEN must be a public token ("pk."): the bundle contains it.');
  }
}

module.exports = { settingNames, validateSettings };
