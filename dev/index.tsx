import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '../AppRoot';
import { ignoreSvgWarnings } from './browser/ignoreSvgWarnings';
import { createDevAdapters } from './createDevAdapters';

if (Platform.OS === 'web') ignoreSvgWarnings();

const adapters = createDevAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
