import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { deviceServices } from './src/device/deviceServices';
import { Root } from './src/Root';

registerRootComponent(() => <Root services={deviceServices} />);
