import './standIns/network';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { DEMO_PROJECT } from '../emulatorEnv';
import { Panel } from './Panel';
import { standInDevice } from './standIns';

createRoot(document.getElementById('phone')!).render(
  <App settings={DEMO_PROJECT} device={standInDevice} />,
);
// A narrow window is the phone alone.
if (matchMedia('(min-width: 900px)').matches)
  createRoot(document.getElementById('panel')!).render(<Panel />);
