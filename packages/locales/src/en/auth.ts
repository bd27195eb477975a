export const auth = {
  email: {
    subject: 'Sign in to Save Search',
    body: 'Open this link on your phone to sign in.',
    button: 'Sign in',
    code: 'Reading this on another device? Enter this code in the app:',
    footer: "The link and the code work once, for {{minutes}} minutes. If you didn't ask for them, ignore this email.",
  },
  page: {
    title: 'Finish signing in',
    body: 'Open Save Search on this phone to go to your library.',
    hint: 'On a computer? Enter the code from the email in the app on your phone.',
  },
};
