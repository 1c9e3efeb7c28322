import {createRoot} from 'react-dom/client';

import {FONT_FAMILIES} from '@/theme/tokens';

import '../../global.css';

import {type DevEnvironment, requestDevApi} from './devApi';

import './preview.css';

import {Phone} from './shell/Phone';
import {Workbench} from './shell/Workbench';
import {installDevice} from './shell/installDevice';

// The workbench shows this same page in a frame, where the query does not match.
const wideWindowQuery = window.matchMedia('(min-width: 760px)');

async function startPreview(): Promise<void> {
  const [environment] = await Promise.all([
    requestDevApi<DevEnvironment>('/environment'),
    // The map draws its labels once, with whichever font has loaded by then.
    document.fonts.load(`1em ${FONT_FAMILIES.medium}`),
  ]);
  const root = createRoot(document.getElementById('root')!);
  if (wideWindowQuery.matches) {
    root.render(<Workbench environment={environment} />);
  } else {
    installDevice();
    root.render(<Phone extractCentre={environment.centre} />);
  }
  wideWindowQuery.addEventListener('change', () => window.location.reload());
}

startPreview();
