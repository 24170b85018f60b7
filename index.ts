import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeAdapters } from '@/lib/adapters/native/createNativeAdapters';

import { AppRoot } from './AppRoot';

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(AppRoot, { adapters }));
