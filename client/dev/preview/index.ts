import '@expo/metro-runtime';
import './preview.css';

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

const loginEmail = new URLSearchParams(location.search).get('login');

if (loginEmail) {
  signInAndReload(loginEmail).catch((error) => {
    document.body.textContent = `Signing in as ${loginEmail} failed: ${error}`;
  });
} else if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(Workbench);
} else {
  registerRootComponent(createAppRoot(createServices(createBrowserAdapters())));
}
