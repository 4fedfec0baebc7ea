// A second, small entry point. It runs while the main bundle is still downloading and requests what the first
// render needs, which saves a round trip. The page works without it. It must import no library.
import { loadTranslations } from './i18n/loadTranslations';
import { storeSlug } from './state/storage';

const storefrontUrl = `/api/v1/public/stores/${storeSlug}`;

for (const href of [storefrontUrl, `${storefrontUrl}/menu`]) {
  document.head.append(
    Object.assign(document.createElement('link'), { rel: 'preload', as: 'fetch', crossOrigin: 'anonymous', href }),
  );
}

loadTranslations().catch((error) => console.warn('translations did not preload', error));

// The first date format of a page loads the browser's time zone data, which would otherwise delay the first render.
new Intl.DateTimeFormat().format();
