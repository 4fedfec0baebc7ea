import type { TokenStorage } from '../adapters';

const TOKEN_KEY = 'dishbell.staff.token';

// Tabs share one token and one cache, so a tab must not keep a session that another tab has ended or replaced.
addEventListener('storage', ({ key }) => {
  if (key === TOKEN_KEY) {
    location.reload();
  }
});

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
