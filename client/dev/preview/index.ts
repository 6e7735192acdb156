import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { createAppRoot } from '@/createAppRoot';
import { createServices } from '@/services';

import { createBrowserAdapters } from './browserAdapters';

registerRootComponent(createAppRoot(createServices(createBrowserAdapters())));
