import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as ReduxProvider } from 'react-redux';
import { AdaptersContext, type Adapters } from './adapters/adapters';
import { i18n } from './i18n';
import { createReduxStore } from './state/reduxStore';

export function AppProviders({ adapters, children }: { adapters: Adapters; children: ReactNode }): ReactNode {
  const [reduxStore] = useState(() => createReduxStore(adapters));
  return (
    <AdaptersContext value={adapters}>
      <ReduxProvider store={reduxStore}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ReduxProvider>
    </AdaptersContext>
  );
}
