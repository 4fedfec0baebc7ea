import './theme/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { Provider as ReduxProvider } from 'react-redux';
import { BrowserRouter } from 'react-router';
import { AppRoutes } from './AppRoutes';
import { i18n, initializeI18n } from './i18n';
import { reduxStore } from './state/reduxStore';
import { storeSlug } from './state/storage';

async function startApp(container: HTMLElement): Promise<void> {
  await initializeI18n();
  createRoot(container).render(
    <StrictMode>
      <ReduxProvider store={reduxStore}>
        <I18nextProvider i18n={i18n}>
          <BrowserRouter basename={`/s/${storeSlug}`}>
            <AppRoutes />
          </BrowserRouter>
        </I18nextProvider>
      </ReduxProvider>
    </StrictMode>,
  );
}

void startApp(document.body.appendChild(document.createElement('div')));
