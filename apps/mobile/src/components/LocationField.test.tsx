import { LanguageProvider } from '@dorobar/shared/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { NavigationContainer } from '@react-navigation/native';
import { Provider } from 'react-redux';
import type { DeviceSettings } from '../../dev/fakes/device';
import { createTestEnvironment } from '../../dev/testing/environment';
import { startStore } from '../../dev/testing/startStore';
import { createViewport } from '../geo/viewport';
import { ServicesContext } from '../services';
import { LocationField } from './LocationField';
import { PromptProvider } from './PromptProvider';

async function renderField(device?: Partial<DeviceSettings>) {
  const environment = createTestEnvironment({ device });
  const { store, i18n } = await startStore(environment);
  const onChange = jest.fn();
  render(
    <ServicesContext value={environment.services}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <Provider store={store}>
          <LanguageProvider i18n={i18n}>
            <NavigationContainer>
              <PromptProvider>
                <LocationField value={{ lat: 35.7, lng: 51.4 }} onChange={onChange} />
              </PromptProvider>
            </NavigationContainer>
          </LanguageProvider>
        </Provider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  return onChange;
}

function movePickerMap() {
  fireEvent.press(screen.getByText('Move the pin'));
  fireEvent(
    screen.getByTestId('map'),
    'viewportChange',
    createViewport({ lat: 35.8, lng: 51.5, zoom: 17 }),
  );
}

it('sets the pin to the confirmed center of the picker', async () => {
  const onChange = await renderField();
  movePickerMap();

  fireEvent.press(screen.getByText('Confirm location'));

  expect(onChange.mock.calls).toEqual([[{ lat: 35.8, lng: 51.5 }]]);
});

it('keeps the pin when the picker is closed', async () => {
  const onChange = await renderField();
  movePickerMap();

  fireEvent.press(screen.getByLabelText('Close'));

  expect(onChange).not.toHaveBeenCalled();
});

it('uses the device position without a map token', async () => {
  const onChange = await renderField({ hasMapToken: false });

  await act(async () => fireEvent.press(screen.getByText('Use my position')));

  expect(onChange.mock.calls).toEqual([[{ lat: 35.7246, lng: 51.4069 }]]);
});

it('refuses an approximate position', async () => {
  const onChange = await renderField({ locationPermission: 'approximate' });

  fireEvent.press(screen.getByText('Use my position'));

  expect(await screen.findByText('Precise location is off')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
