import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceDependencies } from '@/platform/createDeviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
