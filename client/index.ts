import { registerRootComponent } from 'expo';

import { getConfiguredApiBaseUrl } from '@/adapters/apiBaseUrl';
import { createNativeAdapters } from '@/adapters/native';
import { createAppRoot } from '@/createAppRoot';
import { createServices } from '@/services';

const adapters = createNativeAdapters(getConfiguredApiBaseUrl());

registerRootComponent(createAppRoot(createServices(adapters)));
