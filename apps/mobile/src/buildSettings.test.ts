import { validateSettings } from '../buildSettings';

it.each([undefined, '', 'http://dorobar.test', 'https://', 'dorobar.test'])(
  'refuses the API URL %j in a release build',
  DOROBAR_API_URL => {
    expect(() => validateSettings({ DOROBAR_API_URL }, { isRelease: true })).toThrow(
      'DOROBAR_API_URL must be an https URL',
    );
  },
);

it('accepts a release build without a Mapbox token', () => {
  const settings = { DOROBAR_API_URL: 'https://dorobar.test' };

  expect(() => validateSettings(settings, { isRelease: true })).not.toThrow();
});

it('accepts a debug build without settings', () => {
  expect(() => validateSettings({}, { isRelease: false })).not.toThrow();
});

it('refuses a secret Mapbox token', () => {
  const settings = { MAPBOX_ACCESS_TOKEN: 'sk.example' };

  expect(() => validateSettings(settings, { isRelease: false })).toThrow('public token');
});
