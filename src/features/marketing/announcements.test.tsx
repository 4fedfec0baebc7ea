import { screen, userEvent, within } from '@testing-library/react-native';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

const ANNOUNCEMENT = {
  id: 'announcement-1',
  text: 'Nodles are back',
  pinned: true,
  createdAt: '2027-02-01T16:00:00Z',
  sentAt: '2027-02-01T16:00:00Z',
  recipientCount: 3,
  pushCount: 0,
};

async function openAnnouncements(responses = {}) {
  mockApi({ listCouponTemplates: [], listAnnouncements: { entries: [ANNOUNCEMENT], nextOffset: null }, ...responses });
  await renderApp('/marketing');
  await selectRadio('Announcements');
}

async function saveCorrection() {
  await pressButton('Edit announcement');
  await fillField('Message', 'Noodles are back');
  await pressButton('Save');
}

async function openDeleteDialog() {
  await pressButton('Edit announcement');
  await pressButton('Delete');
  return within(await screen.findByLabelText('Delete this announcement?'));
}

it('sends a new announcement unpinned by default', async () => {
  await openAnnouncements({ createAnnouncement: ANNOUNCEMENT });
  await pressButton('New announcement');
  await fillField('Message', 'Closed on Monday');

  await pressButton('Send');

  expect(getRequests('createAnnouncement')[0].body).toEqual({ text: 'Closed on Monday', send: true, pinned: false });
});

it('unpins the pinned announcement', async () => {
  await openAnnouncements({ setAnnouncementPinned: ANNOUNCEMENT });

  await pressButton('Unpin');

  expect(getRequests('setAnnouncementPinned')[0].body).toEqual({ pinned: false });
});

it('sends the corrected text', async () => {
  await openAnnouncements({ updateAnnouncementText: ANNOUNCEMENT });

  await saveCorrection();

  expect(getRequests('updateAnnouncementText')[0].body).toEqual({ text: 'Noodles are back' });
});

it('keeps the corrected text when its request fails', async () => {
  await openAnnouncements({ updateAnnouncementText: NETWORK_FAILURE });

  await saveCorrection();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Noodles are back');
});

it('names the inboxes and the ordering page before it deletes a sent and pinned announcement', async () => {
  await openAnnouncements();

  const dialog = await openDeleteDialog();

  expect(
    dialog.getByText(/^It's removed from every member's inbox. It comes off your ordering page./),
  ).toBeOnTheScreen();
});

it('deletes the announcement after the confirmation', async () => {
  await openAnnouncements({ deleteAnnouncement: null });
  const dialog = await openDeleteDialog();

  await userEvent.press(dialog.getByRole('button', { name: 'Delete' }));
  await screen.findByText('Announcement deleted');

  expect(getRequests('deleteAnnouncement')).toMatchObject([{ params: { announcementId: 'announcement-1' } }]);
});
