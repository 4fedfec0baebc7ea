import { getCalendars } from 'expo-localization';
import { getDeviceRegion } from './detailsForm';

it('takes the country from the time zone of an en-US device abroad', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Australia/Perth' }]);

  expect(getDeviceRegion()).toEqual({ countryCode: 'AU', timeZone: 'Australia/Perth', currencyCode: 'AUD' });
});
