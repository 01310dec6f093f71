import { type ReactElement } from 'react';

import { App } from '../src/App';
import { createFakeBilling } from './billing/fakeBilling';
import { createDevDependencies } from './createDevDependencies';

const dependencies = { ...createDevDependencies(), billing: createFakeBilling() };

export function DevApp(): ReactElement {
  return <App dependencies={dependencies} />;
}
