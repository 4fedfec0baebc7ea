import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { Adapters } from './adapters/adapters';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app');

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
