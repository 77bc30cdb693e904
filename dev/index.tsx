import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '../src/Root';
import { browserServices } from './browserServices';
import { devTools } from './devTools';
import { Workbench } from './Workbench';

Object.assign(window, { devTools });

registerRootComponent(() => (
  <Workbench>
    <Root services={browserServices} />
  </Workbench>
));
