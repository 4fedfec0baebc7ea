import AsyncStorage from '@react-native-async-storage/async-storage';
import { listStoredUrls } from '@/src/test/listStoredUrls';
import { createResponseCache } from './responseCache';

it('evicts the least recently used response above 2 MB', async () => {
  const responseCache = createResponseCache();
  responseCache.write({ url: '/first' }, 'x'.repeat(900_000));
  responseCache.write({ url: '/second' }, 'x'.repeat(900_000));
  responseCache.read({ url: '/first' });

  responseCache.write({ url: '/third' }, 'x'.repeat(900_000));

  expect(await listStoredUrls(['/first', '/second', '/third'])).toEqual(['/first', '/third']);
});

it('does not store a response above 1.5 MB of UTF-8', async () => {
  createResponseCache().write({ url: '/menu' }, '面'.repeat(600_000));

  expect(await listStoredUrls(['/menu'])).toEqual([]);
});

it('deletes the responses that another cache version stored', async () => {
  await AsyncStorage.setItem('dishbell.staff.cache.v0./orders{}', '{}');

  await createResponseCache().load();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
