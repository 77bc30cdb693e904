import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '../src/Root';
import { browserServices } from './browserServices';
import { devTools } from './devTools';
import { DevToolsLayout } from './DevToolsLayout';

Object.assign(window, { devTools });

registerRootComponent(() => (
  <DevToolsLayout>
    <Root services={browserServices} />
  </DevToolsLayout>
));
