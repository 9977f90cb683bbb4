import '@dorobar/shared/fonts.css';
import { createRoot } from 'react-dom/client';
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
