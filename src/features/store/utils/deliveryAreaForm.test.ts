import { i18n } from '@/src/i18n';
import { toDeliveryAreaValues } from './deliveryAreaForm';

it("formats radiusKm with the language's decimal mark", async () => {
  await i18n.changeLanguage('es');

  expect(toDeliveryAreaValues({ coordinates: null, radiusKm: 2.5 }).radiusKm).toBe('2,5');
});
