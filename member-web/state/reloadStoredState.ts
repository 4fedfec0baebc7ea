import { createAction } from '@reduxjs/toolkit';

/** Dispatched when another tab has written to localStorage. Each scan of a QR code opens a new tab. */
export const reloadStoredState = createAction('storage/reloadStoredState');
