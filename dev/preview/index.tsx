/** The preview's entry point: the real app in a browser, with fakes for the phone's hardware. */
import { createRoot } from 'react-dom/client';
import { AppRegistry, BackHandler, TextInput } from 'react-native';

import { App } from '@app/App';

import { ControlPanel } from './ControlPanel';
import { previewControls } from './controls';
import { previewDevice } from './previewDevice';

const DEFAULT_SERVER_URL = 'http://localhost:8000';

// @gorhom/bottom-sheet calls `currentlyFocusedInput`, which react-native-web has under its old name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
// A browser has no back button of Android's kind, and react-native-web logs an error per listener.
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
// For end-to-end tests, which run at phone width, without the panel.
Object.assign(window, { previewControls });

const serverUrl = new URLSearchParams(location.search).get('api') ?? DEFAULT_SERVER_URL;

AppRegistry.registerComponent('Vitrine', () => () => (
  <App device={previewDevice} defaultServerUrl={serverUrl} />
));
AppRegistry.runApplication('Vitrine', { rootTag: document.getElementById('phone') });
createRoot(document.getElementById('panel')!).render(<ControlPanel serverUrl={serverUrl} />);
