import { registerWidgets } from '@/widgets/registerWidgets';
import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerWidgets();

registerRootComponent(DevApp);
