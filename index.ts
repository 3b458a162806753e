import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createPlatform } from '@/platform/createPlatform';
import { registerWidgets } from '@/widgets/registerWidgets';

registerWidgets();

const platform = createPlatform();

registerRootComponent(() => createElement(App, { platform }));
