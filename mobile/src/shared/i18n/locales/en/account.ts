export const signIn = {
  tagline: 'See it, share it, cook it. Any cooking reel becomes a recipe you can follow.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  invalidEmail: 'Enter an email address, like you@example.com.',
  submit: 'Sign in',
  codeHint: 'We will email you a 6-digit code. No password.',
  aiConsent:
    'By signing in, you agree that your requests and imported videos go to an outside AI service.',
  openIntro: 'See how it works',
  checkEmail: 'Check your email',
  codeSent: 'We sent a code to {{email}}. It works for 10 minutes.',
  code: '6-digit code',
  incompleteCode: 'Enter the 6 digits from the email.',
  wrongCode: 'Check the digits, and use the code from the latest email.',
  verify: 'Continue',
  resend: 'Resend code',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Change email',
};

export const intro = {
  skip: 'Skip',
  start: 'Get started',
  share: {
    title: 'Share a reel, get the recipe',
    message:
      'Tamarindo listens, watches and writes it down, and shows where each amount came from.',
  },
  chat: {
    title: 'Describe it, then make it yours',
    message: 'Start from a craving or your leftovers. Ask for vegetarian, double or less spicy.',
  },
  cook: {
    title: 'Cook one step at a time',
    message: 'Large text, the right amounts, and timers that ring even when the app is closed.',
  },
};

export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { fresh: 'Fresh', warm: 'Warm', mono: 'Mono', ocean: 'Ocean' },
  mode: 'Light or dark',
  modes: { light: 'Light', dark: 'Dark', system: 'System' },
  language: 'Language',
  notifications: 'Notifications',
  notificationStates: {
    granted: 'Allowed',
    denied: 'Off',
    undetermined: 'Not set up',
    inexact: 'May be late',
  },
  export: 'Export my recipes',
};

export const account = {
  title: 'Account',
  displayName: 'Display name',
  signedInAs: 'Signed in as {{email}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your recipes are safe in your account. They and your timers will be removed from this phone.',
  unsyncedChanges_one:
    '{{count}} change has not reached your account yet, and will be lost if you sign out now.',
  unsyncedChanges_other:
    '{{count}} changes have not reached your account yet, and will be lost if you sign out now.',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'All your recipes, drafts, chats, pictures and usage data will be deleted, and every phone will be signed out. This cannot be undone.',
  deleteConfirm: 'Delete everything',
};

export const voice = {
  title: 'Voice shortcuts',
  headings: { ios: 'Ask Siri for Tamarindo', android: 'Ask your assistant for Tamarindo' },
  pronunciation: 'Sounds like {{pronunciation}}.',
  otherNames: 'Siri also answers to {{first}}, {{second}} and {{third}}.',
  try: 'Try',
  tryLabel: 'Try: {{text}}',
  results: {
    open: 'Opens My Recipes',
    startRecipe: 'Opens Describe a dish',
    describeDish: 'Starts from what you feel like',
    useIngredients: 'Starts from what you have',
    importLink: 'Opens Import a video',
    search: 'Searches your recipes',
    openRecipe: 'Opens the recipe',
    cookRecipe: 'Opens it in Cook Mode',
  },
  notes: {
    ios: 'Siri listens in the language that Siri is set to, whichever language the app is in.',
    android:
      'Anything beyond opening the app needs Google Assistant, and may not work with Gemini. You can also touch and hold the app icon to start a recipe.',
  },
};

export const privacy = {
  title: 'Usage and diagnostics',
  switch: 'Share usage and crash reports',
  topics: {
    usage: {
      title: 'What the switch shares',
      text: 'Which features you use and where the app crashed, never your recipes or chats. It is linked to your account, goes only to our own server, and is deleted after 90 days.',
    },
    account: {
      title: 'What your account holds',
      text: 'Your email address, name and settings, your recipes with their chats and pictures, and the links you import.',
    },
    ai: {
      title: 'What the AI service sees',
      text: 'What you ask for, and the draft on screen with its recent chat. For an import: the video’s sound, some of its frames, its caption and the creator’s comments. Never your email address or name.',
    },
    control: {
      title: 'You stay in control',
      text: 'There are no ads and no trackers. You can export your recipes or delete your account in Settings at any time.',
    },
  },
};

export const about = {
  title: 'About',
  version: 'Version {{version}}',
  licenses: 'Licences',
  nutritionCredit:
    'Nutrition figures are estimates. Our food table is checked against the USDA National Nutrient Database for Standard Reference, Release 28.',
};
