/** The app's entry on every platform. */
import './services/RandomService';

import { registerRootComponent } from 'expo';

import { Root } from './app/root';

registerRootComponent(Root);
