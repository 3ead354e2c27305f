/** The app's entry on every platform. */
import './services/polyfills/RandomService';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { Root } from './app/root';

// In a browser too, so that the Tab key can't reach a hidden screen.
enableScreens();
registerRootComponent(Root);
