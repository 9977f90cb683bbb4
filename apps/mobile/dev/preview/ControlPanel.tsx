import { useSyncExternalStore } from 'react';
import type { DeviceSettings, FakeDevice } from '../fakes/device';
import { SignInPanel } from './SignInPanel';

const PERMISSIONS = ['precise', 'approximate', 'denied', 'blocked'];

/** The app reads these once, so changing one restarts it. */
const STARTUP_SETTINGS: (keyof DeviceSettings)[] = ['platform', 'language', 'hasMapToken'];

/** The panel beside the phone on a wide window. */
export function ControlPanel({ device }: { device: FakeDevice }) {
  const state = useSyncExternalStore(device.subscribe, device.getState);

  function changeSetting(name: keyof DeviceSettings, value: unknown) {
    device.update({ [name]: value });
    if (STARTUP_SETTINGS.includes(name)) {
      location.reload();
    } else if (name === 'position' || name.startsWith('location')) {
      // As on a return from the system settings, the app comes to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }

  const renderSelect = (label: string, name: keyof DeviceSettings, options: string[]) => (
    <label>
      {label}
      <select
        value={String(state[name])}
        onChange={event => changeSetting(name, event.target.value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );

  const renderCheckbox = (label: string, name: keyof DeviceSettings) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={state[name] === true}
        onChange={event => changeSetting(name, event.target.checked)}
      />
    </label>
  );

  const renderCoordinate = (label: string, name: 'lat' | 'lng') => (
    <label>
      {label}
      <input
        type="number"
        step="0.001"
        value={state.position[name]}
        onChange={event =>
          changeSetting('position', { ...state.position, [name]: Number(event.target.value) })
        }
      />
    </label>
  );

  return (
    <aside className="panel" aria-label="Preview controls">
      <SignInPanel />
      <h2>Device</h2>
      {renderCheckbox('Online', 'isOnline')}
      {renderSelect('Platform', 'platform', ['android', 'ios'])}
      {renderSelect('Device language', 'language', ['en', 'fa'])}
      {renderCheckbox('Photo access', 'isPhotoAccessAllowed')}
      {renderCheckbox('Mapbox token', 'hasMapToken')}
      {renderCheckbox('Map tiles fail', 'areMapTilesFailing')}
      <label>
        Ride app installed
        <input
          type="checkbox"
          checked={state.missingAppSchemes.length === 0}
          onChange={event =>
            changeSetting('missingAppSchemes', event.target.checked ? [] : ['uber'])
          }
        />
      </label>
      <h2>Location</h2>
      {renderSelect('Permission', 'locationPermission', PERMISSIONS)}
      {renderSelect('Answer to the prompt', 'locationPromptAnswer', PERMISSIONS)}
      {renderSelect('Signal', 'locationSignal', ['available', 'servicesOff', 'timeout'])}
      {renderCoordinate('Latitude', 'lat')}
      {renderCoordinate('Longitude', 'lng')}
      <h2>Opened links and notifications</h2>
      {state.events.length === 0 && <small>None yet.</small>}
      <ul>
        {state.events.toReversed().map(({ kind, detail, onPress }, index) => (
          <li key={index}>
            <small>{kind}</small>
            {detail} {onPress && <button onClick={onPress}>Tap</button>}
          </li>
        ))}
      </ul>
    </aside>
  );
}
