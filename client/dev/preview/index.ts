import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/createAppRoot';
import { createServices } from '@/services';

import { createBrowserAdapters } from './browserAdapters';
import { Workbench } from './panel/Workbench';

const MAX_PHONE_WIDTH = 500;

function startApp(): void {
  registerRootComponent(createAppRoot(createServices(createBrowserAdapters())));
}

if (window.innerWidth > MAX_PHONE_WIDTH) registerRootComponent(Workbench);
else startApp();
