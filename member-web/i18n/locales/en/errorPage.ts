export const errorPage = {
  title: "This page didn't load",
  message: 'Check your connection, then reload. Your cart is saved.',
  reload: 'Reload',
};
