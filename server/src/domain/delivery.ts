import { calculateDistanceMeters, type Coordinates } from './distance.js';

interface DeliveryTerms {
  coordinates: Coordinates | null;
  radiusKm: number;
  minOrderSubtotal: number;
}

export interface DeliveryEligibility {
  /** Null unless both the store and the destination have coordinates. */
  distanceMeters: number | null;
  isOutsideArea: boolean;
  isBelowMinimum: boolean;
}

export function getDeliveryEligibility(
  terms: DeliveryTerms,
  destination: Coordinates | undefined,
  subtotal: number,
): DeliveryEligibility {
  const distanceMeters =
    terms.coordinates && destination ? calculateDistanceMeters(terms.coordinates, destination) : null;
  return {
    distanceMeters,
    isOutsideArea: distanceMeters !== null && distanceMeters > Math.round(terms.radiusKm * 1000),
    isBelowMinimum: subtotal < terms.minOrderSubtotal,
  };
}
