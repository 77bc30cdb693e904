import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '../src/Root';
import { browserServices } from './browserServices';
import { devTools } from './devTools';
import { DevToolsLayout, MIN_WIDE_WINDOW_WIDTH } from './DevToolsLayout';

Object.assign(window, { devTools });

// A wide window loads this same page again in a narrow frame, which renders the app.
const isWide = window.innerWidth >= MIN_WIDE_WINDOW_WIDTH;
registerRootComponent(() => (isWide ? <DevToolsLayout /> : <Root services={browserServices} />));
