export const display = {
  preparing: 'Preparing',
  ready: 'Ready',
  nonePreparing: 'No orders in the kitchen',
  noneReady: 'Your number appears here when it is ready',
  fullScreen: 'Full screen',
  reconnecting: 'Reconnecting. Numbers may be out of date.',
  invalidLinkTitle: 'This display link no longer works',
  invalidLinkMessage: 'Open Store QR in the Dishbell app to get the current link.',
};
