import { registerRootComponent } from 'expo';

import { DeviceApp } from './DeviceApp';

registerRootComponent(DeviceApp);
