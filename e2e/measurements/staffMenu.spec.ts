import { test } from '../support/fixtures';
import { createLargeMenuStore, findScrollContainer } from '../support/largeMenu';

// Prints figures and asserts nothing, because timings depend on the machine.

const SCROLL_FRAME_COUNT = 300;
const PIXELS_PER_FRAME = 50;

const SCREENS = [
  { name: 'Menu editor', startPath: '/more', buttonName: /^Menu/ },
  { name: 'Manual order', startPath: '/', buttonName: 'New order' },
];

/** Milliseconds from a click on `button` to the first frame that has an item. */
function measureOpening(button) {
  return button.evaluate(async (element) => {
    const startTimestamp = performance.now();
    element.click();
    while (!document.body.textContent.includes('Dish 001')) {
      await new Promise(requestAnimationFrame);
    }
    return Math.round(performance.now() - startTimestamp);
  });
}

/** Returns the frames' durations in milliseconds, in ascending order. */
function measureScrolling(list) {
  return list.evaluate(
    async (element, [frameCount, pixelsPerFrame]) => {
      const timestamps = [await new Promise(requestAnimationFrame)];
      while (timestamps.length <= frameCount) {
        element.scrollTop += pixelsPerFrame;
        timestamps.push(await new Promise(requestAnimationFrame));
      }
      const durations = timestamps.slice(1).map((timestamp, index) => Math.round(timestamp - timestamps[index]));
      return durations.sort((first, second) => first - second);
    },
    [SCROLL_FRAME_COUNT, PIXELS_PER_FRAME],
  );
}

/** The main thread's CPU time, which other processes on the machine affect less than frame durations. */
async function readThreadTimeMs(session) {
  const { metrics } = await session.send('Performance.getMetrics');
  return metrics.find(({ name }) => name === 'ThreadTime').value * 1000;
}

test('opening time and scroll frames of a 500-item menu in the staff app', async ({ request, openStaffApp }) => {
  const { ownerClient } = await createLargeMenuStore(request);
  for (const { name, startPath, buttonName } of SCREENS) {
    const page = await openStaffApp(ownerClient, startPath);
    const session = await page.context().newCDPSession(page);
    await session.send('Performance.enable');
    const openingMs = await measureOpening(page.getByRole('button', { name: buttonName }));
    const list = await findScrollContainer(page.getByText('Dish 001'));
    const startThreadTimeMs = await readThreadTimeMs(session);
    const durations = await measureScrolling(list);
    const cpuMsPerFrame = ((await readThreadTimeMs(session)) - startThreadTimeMs) / SCROLL_FRAME_COUNT;
    const [medianMs, p95Ms] = [0.5, 0.95].map((fraction) => durations[Math.floor(SCROLL_FRAME_COUNT * fraction)]);
    console.log(
      `${name}: opens in ${openingMs} ms; frames: median ${medianMs} ms, p95 ${p95Ms} ms, CPU ${cpuMsPerFrame.toFixed(1)} ms`,
    );
    await page.close();
  }
});
