import './theme/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { Provider as ReduxProvider } from 'react-redux';
import { BrowserRouter } from 'react-router';
import { AppRoutes } from './AppRoutes';
import { ErrorBoundary, ErrorPage } from './components/ErrorBoundary';
import { i18n, initializeI18n } from './i18n';
import { updateCheckout } from './state/checkoutSlice';
import { fetchStorefrontAndMenu, reduxStore } from './state/reduxStore';
import { storeSlug } from './state/storage';

/** Moves the `table` parameter from the URL to the state, so that a bookmark or a shared link holds no table. */
function consumeDiningTableToken(): void {
  const url = new URL(location.href);
  const token = url.searchParams.get('table');
  if (token) {
    reduxStore.dispatch(updateCheckout({ mode: 'dine_in', diningTableScan: { token, timestamp: Date.now() } }));
    url.searchParams.delete('table');
    history.replaceState(null, '', url);
  }
}

async function startApp(container: HTMLElement): Promise<void> {
  consumeDiningTableToken();
  // The storefront, the menu and the translations load in parallel.
  fetchStorefrontAndMenu();
  const hasTranslations = await initializeI18n();
  createRoot(container).render(
    <StrictMode>
      <ReduxProvider store={reduxStore}>
        <I18nextProvider i18n={i18n}>
          <BrowserRouter basename={`/s/${storeSlug}`}>
            <ErrorBoundary>{hasTranslations ? <AppRoutes /> : <ErrorPage />}</ErrorBoundary>
          </BrowserRouter>
        </I18nextProvider>
      </ReduxProvider>
    </StrictMode>,
  );
}

void startApp(document.body.appendChild(document.createElement('div')));
