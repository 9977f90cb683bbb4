import BootSplash from 'react-native-bootsplash';
import { splash } from './splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the splash screen out', () => {
  splash.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
