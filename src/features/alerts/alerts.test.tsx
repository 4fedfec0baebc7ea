import { act, screen, userEvent } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { speak } from 'expo-speech';
import { buildBoard, buildOrder } from '@/src/test/builders';
import { emitChange } from '@/src/test/deviceEvents';
import { pressButton } from '@/src/test/interactions';
import { mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp, restartApp } from '@/src/test/renderApp';

const player = createAudioPlayer();

function receiveBoard(...orders) {
  mockApi({ listOrders: buildBoard(orders) });
  return emitChange('Orders');
}

it("sounds on another screen for the day's first order", async () => {
  await renderApp('/more');

  await receiveBoard(buildOrder());

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('names a new order in a toast on another screen', async () => {
  await renderApp('/more');

  await receiveBoard(buildOrder());

  expect(screen.getByText('Order 020 just came in')).toBeOnTheScreen();
});

it('sounds once for an auto-accepted order', async () => {
  await renderApp('/');

  await receiveBoard(buildOrder({ status: 'accepted' }));
  await advanceTime(17_000);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('does not sound for accepted orders that are on the board at start', async () => {
  mockApi({ listOrders: buildBoard([buildOrder({ status: 'accepted' })]) });

  await renderApp('/');
  await advanceTime(9000);

  expect(player.play).not.toHaveBeenCalled();
});

it('repeats every 8 s while an order is pending', async () => {
  await renderApp('/');

  await receiveBoard(buildOrder());
  await advanceTime(17_000);

  expect(player.play).toHaveBeenCalledTimes(3);
});

it('stops repeating when another device accepts the order', async () => {
  await renderApp('/');
  await receiveBoard(buildOrder());

  await receiveBoard(buildOrder({ status: 'accepted' }));
  await advanceTime(17_000);

  expect(player.play).toHaveBeenCalledTimes(1);
});

describe('an order that is cancelled elsewhere', () => {
  beforeEach(async () => {
    mockApi({ listOrders: buildBoard([buildOrder({ status: 'accepted' })]) });
    await renderApp('/');
    await screen.findByText('020');
    await receiveBoard(buildOrder({ status: 'cancelled' }));
  });

  it('plays the sound', () => {
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('is named in a toast', () => {
    expect(screen.getByText('Order 020 was cancelled')).toBeOnTheScreen();
  });
});

describe('a requested reservation', () => {
  beforeEach(async () => {
    await renderApp('/');
    mockApi({ listPendingReservations: [{ id: 'reservation-1', partySize: 4, startsAt: '2027-02-03T00:00:00Z' }] });
    await emitChange('Reservations');
  });

  it('plays the sound', () => {
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('is named in a toast', () => {
    expect(screen.getByText(/^New reservation for 4: Feb 2, 7:00/)).toBeOnTheScreen();
  });
});

it('enables sound in iOS silent mode', async () => {
  await renderApp('/');

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

it.each([
  ['the alert sound', player.play],
  ['a voice call', speak],
])('plays %s in the sound test', async (_name, playFunction) => {
  await renderApp('/settings');

  await userEvent.press(await screen.findByText('Test the sound'));
  await advanceTime(1100);

  expect(playFunction).toHaveBeenCalledTimes(1);
});

it.each(['/', '/kitchen'])('keeps the screen awake on %s', async (path) => {
  await renderApp(path);

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

it('releases the wake lock when the board is left', async () => {
  await renderApp('/');

  act(() => router.navigate('/more'));
  await advanceTime(50);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

describe('notification banner', () => {
  const BANNER_PATTERN = /New orders appear only while the app is open/;

  it('is shown when the permission is denied', async () => {
    await renderApp('/', { adapters: { getNotificationPermission: async () => 'denied' } });

    expect(await screen.findByText(BANNER_PATTERN)).toBeOnTheScreen();
  });

  it('is shown despite a granted permission when the server has no PushSender', async () => {
    await renderApp('/', { pushAvailable: false });

    expect(await screen.findByText(BANNER_PATTERN)).toBeOnTheScreen();
  });

  it('disappears when the permission is granted', async () => {
    await renderApp('/', { adapters: { getNotificationPermission: async () => 'undetermined' } });

    await pressButton('Allow');

    expect(screen.queryByText(BANNER_PATTERN)).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    await renderApp('/', { pushAvailable: false });
    await pressButton('Dismiss');

    await restartApp('/');
    await screen.findByText('No orders yet today');

    expect(screen.queryByText(BANNER_PATTERN)).toBeNull();
  });
});
