export const alerts = {
  ordersArrived_one: 'Order {{numbers}} just came in',
  ordersArrived_other: '{{count}} orders just came in',
  ordersCancelled_one: 'Order {{numbers}} was cancelled',
  ordersCancelled_other: 'Orders {{numbers}} were cancelled',
  reservationsArrived_one: 'New reservation for {{partySize}}: {{time}}',
  reservationsArrived_other: '{{count}} new reservations',
  onlyWhileOpen: 'New orders appear only while the app is open.',
  notificationsOff: 'Notifications are off. New orders appear only while the app is open.',
  soundPrompt: 'Hear orders as they come in',
  turnOnSound: 'Turn on sound',
  soundTest: 'Test the sound',
  soundTestHint: "Plays the bell and a voice call. Can't hear them? Turn up the media volume.",
};
