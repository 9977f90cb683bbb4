import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import type { TestEnvironment } from './environment';

const phoneMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Starts the whole app on the environment's fakes, then opens routeName when it is given. */
export async function renderApp<Name extends keyof RootStackParamList>(
  { services }: TestEnvironment,
  routeName?: Name,
  params?: RootStackParamList[Name],
) {
  render(
    <SafeAreaProvider initialMetrics={phoneMetrics}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findByLabelText(/^(Profile|نمایه)$/);
  if (routeName) {
    await act(async () => navigationRef.dispatch(CommonActions.navigate(routeName, params)));
  }
}
