import './standIns/network';
import { disableNetwork } from 'firebase/firestore';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { runtime } from '@/lib';
import { DEMO_PROJECT } from '../emulatorEnv';
import { Panel } from './Panel';
import { standInDevice } from './standIns';

createRoot(document.getElementById('phone')!).render(
  <App settings={DEMO_PROJECT} device={standInDevice} />,
);
// A narrow window is the phone alone.
if (matchMedia('(min-width: 900px)').matches)
  createRoot(document.getElementById('panel')!).render(<Panel />);

// The Firestore emulator keeps serving the listeners of a page that did not close its channel,
// which slows every later write.
addEventListener('pagehide', ({ persisted }) => {
  if (!persisted) void disableNetwork(runtime().db);
});
