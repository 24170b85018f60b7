import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '../AppRoot';
import { createDevAdapters } from './createDevAdapters';

const adapters = createDevAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
