export const auth = {
  tagline: 'Orders, members and books in one place',
  signIn: 'Sign in',
  email: 'Email',
  emailMessage: "We'll email you a 6-digit code.",
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter your email, like you@example.com',
  sendCode: 'Send code',
  code: '6-digit code',
  codeTitle: 'Check your email',
  codeMessage: 'We sent a code to {{email}}.',
  codeIncomplete: 'Enter all 6 digits',
  codeResent: 'A new code is on its way',
  resendCode: 'Send again',
  changeEmail: 'Change email',
  sessionFailed: "Couldn't open your store",
  welcomeTitle: 'Welcome',
  welcomeMessage: "You're signed in as {{email}}. Set up your store, or join the one you work at.",
  createStore: 'Create a store',
  joinStore: 'Join with an invite',
  signOutTitle: 'Sign out of Dishbell?',
  signOutMessage: "This device will stop showing new orders. Your store's data stays safe.",
};

export const authErrors = {
  SIGN_IN_CODE_INVALID: "That code isn't right. Check the latest email.",
  SIGN_IN_CODE_EXPIRED: 'That code no longer works. Tap Send again for a new one.',
  EMAIL_UNAVAILABLE: "We couldn't send the email just now. Try again in a moment.",
};
