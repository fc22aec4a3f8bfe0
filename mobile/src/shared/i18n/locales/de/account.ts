export const signIn = {
  tagline: 'Sehen, teilen, kochen. Aus jedem Koch-Reel wird ein Rezept zum Nachkochen.',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.com',
  invalidEmail: 'Gib eine E-Mail-Adresse ein, z. B. name@example.com.',
  submit: 'Anmelden',
  codeHint: 'Du bekommst einen 6-stelligen Code per E-Mail. Ganz ohne Passwort.',
  aiConsent:
    'Mit der Anmeldung stimmst du zu, dass deine Anfragen und importierten Videos an einen externen KI-Dienst gehen.',
  openIntro: 'So funktioniert’s',
  checkEmail: 'Schau in dein Postfach',
  codeSent: 'Wir haben einen Code an {{email}} geschickt. Er gilt 10 Minuten lang.',
  code: '6-stelliger Code',
  incompleteCode: 'Gib die 6 Ziffern aus der E-Mail ein.',
  wrongCode: 'Prüfe die Ziffern und nimm den Code aus der neuesten E-Mail.',
  verify: 'Weiter',
  resend: 'Code erneut senden',
  codeResent: 'Ein neuer Code ist unterwegs.',
  changeEmail: 'E-Mail ändern',
};

export const intro = {
  skip: 'Überspringen',
  start: 'Los geht’s',
  share: {
    title: 'Reel teilen, Rezept bekommen',
    message: 'Tamarindo hört zu, schaut hin, schreibt mit und zeigt dir, woher jede Menge stammt.',
  },
  chat: {
    title: 'Beschreiben und nach Geschmack anpassen',
    message:
      'Sag, worauf du Lust hast oder was noch übrig ist. Auf Wunsch vegetarisch, doppelt so viel oder weniger scharf.',
  },
  cook: {
    title: 'Schritt für Schritt kochen',
    message:
      'Große Schrift, die richtigen Mengen und Timer, die auch bei geschlossener App klingeln.',
  },
};

export const settings = {
  title: 'Einstellungen',
  theme: 'Design',
  themes: { fresh: 'Frisch', warm: 'Warm', mono: 'Mono', ocean: 'Ozean' },
  mode: 'Hell oder dunkel',
  modes: { light: 'Hell', dark: 'Dunkel', system: 'System' },
  language: 'Sprache',
  notifications: 'Benachrichti\u00ADgungen',
  notificationStates: {
    granted: 'Erlaubt',
    denied: 'Aus',
    undetermined: 'Nicht aktiviert',
    inexact: 'Evtl. verspätet',
  },
  export: 'Meine Rezepte exportieren',
};

export const account = {
  title: 'Konto',
  displayName: 'Anzeigename',
  signedInAs: 'Angemeldet als {{email}}',
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutMessage:
    'Deine Rezepte bleiben sicher in deinem Konto. Von diesem Gerät werden sie samt deinen Timern entfernt.',
  unsyncedChanges_one:
    '{{count}} Änderung ist noch nicht mit deinem Konto synchronisiert und geht verloren, wenn du dich jetzt abmeldest.',
  unsyncedChanges_other:
    '{{count}} Änderungen sind noch nicht mit deinem Konto synchronisiert und gehen verloren, wenn du dich jetzt abmeldest.',
  delete: 'Konto löschen',
  deleteTitle: 'Dein Konto löschen?',
  deleteMessage:
    'Alle deine Rezepte, Entwürfe, Chats, Bilder und Nutzungsdaten werden gelöscht, und du wirst auf allen Geräten abgemeldet. Das lässt sich nicht rückgängig machen.',
  deleteConfirm: 'Alles löschen',
};

export const voice = {
  title: 'Sprachbefehle',
  headings: {
    ios: 'Nutze Tamarindo mit Siri',
    android: 'Nutze Tamarindo mit deinem Sprachassistenten',
  },
  pronunciation: 'Ausgesprochen: {{pronunciation}}.',
  otherNames: 'Siri versteht auch „{{first}}“, „{{second}}“ und „{{third}}“.',
  try: 'Testen',
  tryLabel: 'Testen: {{text}}',
  results: {
    open: 'Öffnet „Meine Rezepte“',
    startRecipe: 'Öffnet „Rezept nach Wunsch“',
    describeDish: 'Startet mit dem, worauf du Lust hast',
    useIngredients: 'Startet mit dem, was du dahast',
    importLink: 'Öffnet „Video importieren“',
    search: 'Durchsucht deine Rezepte',
    openRecipe: 'Öffnet das Rezept',
    cookRecipe: 'Öffnet es im Kochmodus',
  },
  notes: {
    ios: 'Siri versteht die Sprache, die für Siri eingestellt ist, unabhängig von der Sprache der App.',
    android:
      'Für alles außer dem Öffnen der App brauchst du Google Assistant. Mit Gemini klappt es eventuell nicht. Du kannst auch das App-Symbol gedrückt halten, um ein Rezept zu erstellen.',
  },
};

export const privacy = {
  title: 'Nutzung und Diagnose',
  switch: 'Nutzungsdaten und Absturzberichte teilen',
  topics: {
    usage: {
      title: 'Was dabei geteilt wird',
      text: 'Welche Funktionen du nutzt und wo die App abgestürzt ist, nie deine Rezepte oder Chats. Die Daten sind mit deinem Konto verknüpft, gehen nur an unseren eigenen Server und werden nach 90 Tagen gelöscht.',
    },
    account: {
      title: 'Was dein Konto enthält',
      text: 'Deine E-Mail-Adresse, deinen Namen und deine Einstellungen, deine Rezepte samt Chats und Bildern sowie die Links, die du importierst.',
    },
    ai: {
      title: 'Was der KI-Dienst sieht',
      text: 'Deine Anfrage und den angezeigten Entwurf mit den letzten Nachrichten. Bei einem Import: den Ton des Videos, einige Einzelbilder, die Beschreibung und die Kommentare des Creators. Nie deine E-Mail-Adresse oder deinen Namen.',
    },
    control: {
      title: 'Du behältst die Kontrolle',
      text: 'Es gibt keine Werbung und keine Tracker. In den Einstellungen kannst du jederzeit deine Rezepte exportieren oder dein Konto löschen.',
    },
  },
};

export const about = {
  title: 'Über die App',
  version: 'Version {{version}}',
  licenses: 'Lizenzen',
  nutritionCredit:
    'Die Nährwerte sind Schätzungen. Unsere Lebensmitteltabelle ist mit der USDA National Nutrient Database for Standard Reference, Release 28, abgeglichen.',
};
