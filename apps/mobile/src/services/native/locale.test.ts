import { I18nManager } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import Restart from 'react-native-restart';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('react-native-restart', () => {
  const restart = jest.fn();
  return { restart, getReason: async () => restart.mock.lastCall?.[0] ?? null };
});

beforeEach(() => jest.clearAllMocks());

async function applyDirection({ current, requested }) {
  jest.replaceProperty(I18nManager, 'isRTL', current === 'rtl');
  locale.applyDirection(requested === 'rtl');
  await jest.runAllTimersAsync();
}

it('uses Persian on a Persian device', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'fa', isRTL: true });

  expect(locale.getDeviceLanguage()).toBe('fa');
});

it('uses English when no language of the device is supported', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(locale.getDeviceLanguage()).toBe('en');
});

it.each([
  ['ltr', false],
  ['rtl', true],
])('stores %s independently of the device’s language', async (requested, expected) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await applyDirection({ current: 'rtl', requested });

  expect(allowRTL).toHaveBeenCalledWith(expected);
  expect(forceRTL).toHaveBeenCalledWith(expected);
});

it('does not restart when the direction is already applied', async () => {
  await applyDirection({ current: 'rtl', requested: 'rtl' });

  expect(Restart.restart).not.toHaveBeenCalled();
});

it('restarts for each change of direction', async () => {
  await applyDirection({ current: 'ltr', requested: 'rtl' });
  await applyDirection({ current: 'rtl', requested: 'ltr' });
  await applyDirection({ current: 'ltr', requested: 'rtl' });

  expect(Restart.restart).toHaveBeenCalledTimes(3);
});

it('does not repeat a restart that had no effect', async () => {
  await applyDirection({ current: 'ltr', requested: 'rtl' });
  await applyDirection({ current: 'ltr', requested: 'rtl' });

  expect(Restart.restart).toHaveBeenCalledTimes(1);
});
