import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppProviders } from '../../AppProviders';
import { createFakeAdapters } from '../../test/fakeAdapters';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import { ConfirmProvider } from '../feedback/ConfirmProvider';
import { Sheet } from './Sheet';

jest.useFakeTimers();

function SheetOpener({ hasUnsavedChanges }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet title="Edit" hasUnsavedChanges={hasUnsavedChanges} onClose={() => setIsOpen(false)} />}
    </>
  );
}

async function openSheet({ hasUnsavedChanges = false } = {}) {
  render(
    <AppProviders adapters={createFakeAdapters(null)}>
      <ThemeProvider>
        <ConfirmProvider>
          <SheetOpener hasUnsavedChanges={hasUnsavedChanges} />
        </ConfirmProvider>
      </ThemeProvider>
    </AppProviders>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
}

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('hides the screen from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('exposes the screen to screen readers again when it closes', async () => {
  await openSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('is hidden from screen readers under a dialog', async () => {
  await openSheet({ hasUnsavedChanges: true });

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByRole('heading', { name: 'Edit' })).toBeNull();
});

it("closes on VoiceOver's escape gesture", async () => {
  await openSheet();

  fireEvent(screen.getByRole('heading', { name: 'Edit' }), 'accessibilityEscape');

  expect(screen.queryByRole('heading', { name: 'Edit' })).toBeNull();
});
