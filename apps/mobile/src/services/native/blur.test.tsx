import { palettes, ThemeProvider } from '@dorobar/shared/theme';
import { render } from '@testing-library/react-native';
import { AndroidBlurView, IosBlurView } from './blur';

jest.mock('@react-native-community/blur', () => ({ BlurView: 'BlurView' }));

const renderInDarkTheme = view => render(<ThemeProvider preference="dark">{view}</ThemeProvider>);

it('follows the app’s theme on iOS', () => {
  const { root } = renderInDarkTheme(<IosBlurView />);

  expect(root).toHaveProp('blurType', 'chromeMaterialDark');
});

it('draws a translucent color on Android', () => {
  const { root } = renderInDarkTheme(<AndroidBlurView />);

  expect(root).toHaveStyle({ backgroundColor: palettes.dark.translucent });
});
