import '@dorobar/shared/fonts.css';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import './preview.css';
import { createPreviewDevice } from './previewDevice';
import { createPreviewServices } from './previewServices';

declare global {
  interface Window {
    /** Lets the screenshot script open any screen. */
    previewNavigation?: typeof navigationRef;
  }
}

window.previewNavigation = navigationRef;

// On by default on a phone. It takes the inactive tabs out of the focus order.
enableScreens();

const device = createPreviewDevice();
const services = await createPreviewServices(device);

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <PhoneFrame device={device}>
      <App services={services} />
    </PhoneFrame>
    <ControlPanel device={device} />
  </>,
);
