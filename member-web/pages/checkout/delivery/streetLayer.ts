import type { Map as LeafletMap } from 'leaflet';
import { leafletLayer } from 'protomaps-leaflet';
import { getLanguage, type Language } from '@/common/languages';

const LABEL_LANGUAGES: Record<Language, string> = { en: 'en', es: 'es', zh: 'zh-Hans' };

/** Draws streets from the PMTiles archive at `url`, and follows the color scheme until `signal` aborts. */
export function addStreetLayer(map: LeafletMap, url: string, locale: string, signal: AbortSignal): void {
  if (signal.aborted) {
    return;
  }
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  const layer = leafletLayer({
    url,
    flavor: darkSchemeQuery.matches ? 'dark' : 'light',
    lang: LABEL_LANGUAGES[getLanguage(locale) ?? 'en'],
  });
  layer.addTo(map);
  darkSchemeQuery.addEventListener(
    'change',
    () => {
      layer.remove();
      addStreetLayer(map, url, locale, signal);
    },
    { once: true, signal },
  );
}
