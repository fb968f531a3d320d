import '../../global.css';
import './app.css';

import {createRoot} from 'react-dom/client';
import {App, configureApp} from '../../src/App';
import {browserServices} from '../services/browserServices';

const root = createRoot(document.getElementById('root')!);

// A phone runs one instance of the app. Two tabs writing to one store would corrupt it.
void navigator.locks.request('aotoji', () => {
  configureApp(browserServices);
  root.render(<App services={browserServices} />);
  clearTimeout(waitingNoticeTimer);
  return new Promise(() => {});
});
const waitingNoticeTimer = setTimeout(
  () =>
    root.render(
      <p style={{margin: 24}}>
        Aotoji is open in another tab. Close it, or use a private window as a second device.
      </p>,
    ),
  1000,
);
