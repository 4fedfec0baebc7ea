import { mdiMapMarker, mdiStorefrontOutline } from '@mdi/js';
import * as leaflet from 'leaflet';
import type { Coordinates } from '@/common/api/memberApi.generated';
import styles from './DeliveryMap.module.css';

const MIN_ZOOM = 5;
const MAX_ZOOM = 19;
/** The first view reaches this many radii from the store in every direction. */
const VIEW_RADIUS_FACTOR = 2;
const RING_RADIUS_FACTORS = [0.5, 1, 1.5, 2];

interface MapOptions {
  storeCoordinates: Coordinates;
  radiusMeters: number;
  mapArchiveUrl: string | null;
  locale: string;
  formatDistance(meters: number): string;
  onChange(deliveryCoordinates: Coordinates): void;
}

export interface MapController {
  setMarkerPosition(deliveryCoordinates: Coordinates | null): void;
  moveMarker(pixelOffset: leaflet.PointTuple): void;
  changeZoom(zoomDelta: number): void;
  destroyMap(): void;
}

function toLatLng({ latitude, longitude }: Coordinates): leaflet.LatLng {
  return leaflet.latLng(latitude, longitude);
}

function createSvgIcon(path: string, options: leaflet.DivIconOptions): leaflet.DivIcon {
  return leaflet.divIcon({ html: `<svg aria-hidden="true" viewBox="0 0 24 24"><path d="${path}"/></svg>`, ...options });
}

function addDeliveryArea(map: leaflet.Map, { storeCoordinates, radiusMeters, formatDistance }: MapOptions): void {
  const center = toLatLng(storeCoordinates);
  const passiveOptions = { interactive: false, keyboard: false };
  for (const factor of RING_RADIUS_FACTORS) {
    const radius = radiusMeters * factor;
    const isBoundary = factor === 1;
    leaflet
      .circle(center, { radius, interactive: false, className: isBoundary ? styles.boundary : styles.ring })
      .addTo(map);
    // Each label is north-west of the store, where the outermost ring is still inside a square map.
    const labelPosition = center.toBounds(radius * Math.SQRT2).getNorthWest();
    const label = Object.assign(document.createElement('span'), { textContent: formatDistance(radius) });
    const icon = leaflet.divIcon({
      html: label,
      iconSize: [64, 18],
      className: isBoundary ? styles.boundaryLabel : styles.ringLabel,
    });
    leaflet.marker(labelPosition, { ...passiveOptions, icon }).addTo(map);
  }
  const storeIcon = createSvgIcon(mdiStorefrontOutline, { iconSize: [32, 32], className: styles.storeMarker });
  leaflet.marker(center, { ...passiveOptions, icon: storeIcon }).addTo(map);
}

export function createMapController(container: HTMLElement, options: MapOptions): MapController {
  const { storeCoordinates, radiusMeters, mapArchiveUrl, locale, onChange } = options;
  const abortController = new AbortController();
  const map = leaflet.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    // Leaflet throws if the map is removed during a zoom animation.
    zoomAnimation: false,
    zoomControl: false,
    attributionControl: false,
    // The arrow keys move the marker, and the wheel scrolls the page.
    keyboard: false,
    scrollWheelZoom: false,
  });
  map.fitBounds(toLatLng(storeCoordinates).toBounds(2 * VIEW_RADIUS_FACTOR * radiusMeters));
  addDeliveryArea(map, options);
  if (mapArchiveUrl !== null) {
    import('./streetLayer')
      .then(({ addStreetLayer }) => addStreetLayer(map, mapArchiveUrl, locale, abortController.signal))
      .catch((error) => console.warn('streetLayer did not load; the map shows the delivery area only', error));
  }

  const marker = leaflet.marker(map.getCenter(), {
    icon: createSvgIcon(mdiMapMarker, { iconSize: [44, 44], iconAnchor: [22, 40], className: styles.deliveryMarker }),
    draggable: true,
    keyboard: false,
    zIndexOffset: 1000,
  });

  function getFocusPosition(): leaflet.LatLng {
    return map.hasLayer(marker) ? marker.getLatLng() : map.getCenter();
  }

  function reportPosition(position: leaflet.LatLng): void {
    const { lat, lng } = position.wrap();
    onChange({ latitude: lat, longitude: lng });
  }

  map.on('click', (event) => reportPosition(event.latlng));
  marker.on('dragend', () => reportPosition(marker.getLatLng()));

  return {
    setMarkerPosition(deliveryCoordinates) {
      if (deliveryCoordinates === null) {
        marker.remove();
        return;
      }
      marker.setLatLng(toLatLng(deliveryCoordinates)).addTo(map);
      map.panInside(marker.getLatLng(), { paddingTopLeft: [20, 44], paddingBottomRight: [20, 8] });
    },
    moveMarker: (pixelOffset) => reportPosition(map.unproject(map.project(getFocusPosition()).add(pixelOffset))),
    changeZoom: (zoomDelta) => map.setView(getFocusPosition(), Math.round(map.getZoom()) + zoomDelta),
    destroyMap() {
      abortController.abort();
      map.remove();
    },
  };
}
