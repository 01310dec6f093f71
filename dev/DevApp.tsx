import { useState, type ReactElement } from 'react';

import { App } from '../src/App';
import { ThemeProvider } from '../src/theme';
import { createFakeBilling, type FakeStoreChoice } from './billing/fakeBilling';
import { FakeStoreDialog } from './billing/FakeStoreDialog';
import { createDevDependencies } from './createDevDependencies';

interface StoreRequest {
  choices: FakeStoreChoice[];
  resolve: (choice: FakeStoreChoice) => void;
}

const devDependencies = createDevDependencies();

export function DevApp(): ReactElement {
  const [storeRequest, setStoreRequest] = useState<StoreRequest | null>(null);
  const [dependencies] = useState(() => ({
    ...devDependencies,
    billing: createFakeBilling(
      devDependencies.firebase,
      devDependencies.storage,
      (choices) => new Promise((resolve) => setStoreRequest({ choices, resolve })),
    ),
  }));

  return (
    <>
      <App dependencies={dependencies} />
      {storeRequest !== null && (
        <ThemeProvider>
          <FakeStoreDialog
            choices={storeRequest.choices}
            onChoose={(choice) => {
              storeRequest.resolve(choice);
              setStoreRequest(null);
            }}
          />
        </ThemeProvider>
      )}
    </>
  );
}
