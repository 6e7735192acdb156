import '@expo/metro-runtime';
import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/createAppRoot';
import { createServices } from '@/services';

import { createDevApi } from '../devApi';
import { createBrowserAdapters } from './browserAdapters';
import { Workbench } from './panel/Workbench';

const MAX_PHONE_WIDTH = 500;

/** Signs in as the test login `email`, then reloads without the `login` parameter. */
async function signInAndReload(email: string): Promise<void> {
  const { apiBaseUrl, auth } = createServices(createBrowserAdapters());
  await auth.signIn(await createDevApi(apiBaseUrl).createToken(email));
  location.replace(location.pathname);
}

/** Skia reads CanvasKit when a route first imports it, which happens in the first render. */
async function startApp(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  registerRootComponent(createAppRoot(createServices(createBrowserAdapters())));
}

const loginEmail = new URLSearchParams(location.search).get('login');

if (loginEmail) {
  signInAndReload(loginEmail).catch((error) => {
    document.body.textContent = `Signing in as ${loginEmail} failed: ${error}`;
  });
} else if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(Workbench);
} else {
  startApp().catch((error) => {
    document.body.textContent = `Starting the app failed: ${error}`;
  });
}
