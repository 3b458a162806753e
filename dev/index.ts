import { registerRootComponent } from 'expo';

import { registerWidgets } from '@/widgets/registerWidgets';

import { DevApp } from './DevApp';

registerWidgets();

registerRootComponent(DevApp);
