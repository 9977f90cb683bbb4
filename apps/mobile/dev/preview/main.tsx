import '@dorobar/shared/fonts.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewDevice } from './previewDevice';
import { createPreviewServices } from './previewServices';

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
