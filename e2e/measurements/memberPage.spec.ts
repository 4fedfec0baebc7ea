import { gzipSync } from 'node:zlib';
import { test } from '../support/fixtures';
import { createLargeMenuStore } from '../support/largeMenu';

// Prints figures and asserts nothing, because timings depend on the machine.

const RUN_COUNT = 5;
const DEMO_PATH = '/s/demo';
const FIRST_ITEM_SELECTOR = 'main section li';

// Throughputs are in bytes per second, and the latency applies to every request.
const NETWORK_PROFILES = {
  'slow 4G (1.6 Mbit/s, 150 ms)': { latency: 150, downloadThroughput: 200_000, uploadThroughput: 93_750 },
  'Chrome DevTools "Slow 4G" (1.44 Mbit/s, 563 ms)': {
    latency: 562.5,
    downloadThroughput: 180_000,
    uploadThroughput: 84_375,
  },
};

function getPercentile(values, fraction) {
  return Math.round([...values].sort((first, second) => first - second)[Math.floor((values.length - 1) * fraction)]);
}

/** Milliseconds from navigation start, with an empty cache, to the first frame that has a menu item. */
async function measureMenuLoad(openPage, path, networkProfile) {
  const page = await openPage('/health');
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', { offline: false, ...networkProfile });
  await page.addInitScript((selector) => {
    window.menuTimestamp = new Promise((resolve) => {
      const checkFrame = () =>
        document.querySelector(selector) ? resolve(performance.now()) : requestAnimationFrame(checkFrame);
      checkFrame();
    });
  }, FIRST_ITEM_SELECTOR);
  await page.goto(path, { waitUntil: 'commit' });
  const elapsedMs = await page.evaluate(() => window.menuTimestamp);
  await page.close();
  return elapsedMs;
}

async function printMenuLoadTimes(openPage, label, path) {
  for (const [profileName, networkProfile] of Object.entries(NETWORK_PROFILES)) {
    const durations = [];
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
      durations.push(await measureMenuLoad(openPage, path, networkProfile));
    }
    console.log(
      `${label}, ${profileName}: median ${getPercentile(durations, 0.5)} ms (runs: ${durations.map(Math.round).join(', ')})`,
    );
  }
}

/** Scrolls 100 px per frame to the end of the page, and returns each frame's duration in milliseconds. */
function measureScrollFrames(page) {
  return page.evaluate(async () => {
    const durations = [];
    let previousTimestamp = await new Promise(requestAnimationFrame);
    while (scrollY + innerHeight < document.documentElement.scrollHeight - 1) {
      scrollBy(0, 100);
      const timestamp = await new Promise(requestAnimationFrame);
      durations.push(timestamp - previousTimestamp);
      previousTimestamp = timestamp;
    }
    return durations;
  });
}

test('size of the first load', async ({ request, openPage }) => {
  for (const locale of ['en-US', 'es-ES', 'zh-CN']) {
    const page = await openPage(DEMO_PATH, {}, { locale });
    await page.locator(FIRST_ITEM_SELECTOR).first().waitFor();
    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    let byteCount = 0;
    for (const url of urls.filter((resourceUrl) => /\.(js|css)$/.test(resourceUrl))) {
      byteCount += gzipSync(await (await request.get(url)).body()).length;
    }
    console.log(`First load, ${locale}: ${(byteCount / 1000).toFixed(1)} kB of gzipped JavaScript and CSS`);
  }
});

test('load time of the demo menu', async ({ openPage }) => {
  await printMenuLoadTimes(openPage, 'Demo menu', DEMO_PATH);
});

test('load time and scroll frames of a 500-item menu', async ({ request, openPage }) => {
  const path = `/s/${(await createLargeMenuStore(request)).store.slug}`;
  await printMenuLoadTimes(openPage, '500 items', path);

  const page = await openPage(path);
  await page.locator(FIRST_ITEM_SELECTOR).nth(499).waitFor({ state: 'attached' });
  const durations = await measureScrollFrames(page);
  console.log(
    `500 items, scroll: ${durations.length} frames, median ${getPercentile(durations, 0.5)} ms, p95 ${getPercentile(durations, 0.95)} ms`,
  );
});
