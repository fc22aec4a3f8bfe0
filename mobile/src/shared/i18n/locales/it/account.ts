export const signIn = {
  tagline: 'Guarda, condividi, cucina. Ogni reel di cucina diventa una ricetta facile da seguire.',
  email: 'Email',
  emailPlaceholder: 'nome@example.com',
  invalidEmail: 'Inserisci un indirizzo email, come nome@example.com.',
  submit: 'Accedi',
  codeHint: 'Ti invieremo un codice di 6 cifre via email. Niente password.',
  aiConsent:
    'Accedendo, accetti che le tue richieste e i video importati siano inviati a un servizio di IA esterno.',
  openIntro: 'Scopri come funziona',
  checkEmail: 'Controlla la tua email',
  codeSent: 'Abbiamo inviato un codice a {{email}}. Vale per 10 minuti.',
  code: 'Codice di 6 cifre',
  incompleteCode: 'Inserisci le 6 cifre che trovi nell’email.',
  wrongCode: 'Controlla le cifre e usa il codice dell’ultima email.',
  verify: 'Continua',
  resend: 'Invia di nuovo',
  codeResent: 'Un nuovo codice è in arrivo.',
  changeEmail: 'Cambia email',
};

export const intro = {
  skip: 'Salta',
  start: 'Inizia',
  share: {
    title: 'Condividi un reel, ottieni la ricetta',
    message: 'Tamarindo ascolta, guarda, prende nota e ti mostra da dove viene ogni dose.',
  },
  chat: {
    title: 'Descrivi un piatto e fallo tuo',
    message:
      'Parti da una voglia o dagli avanzi. Chiedilo vegetariano, in dose doppia o meno piccante.',
  },
  cook: {
    title: 'Cucina passo dopo passo',
    message: 'Testo grande, le dosi giuste e timer che suonano anche ad app chiusa.',
  },
};

export const settings = {
  title: 'Impostazioni',
  theme: 'Tema',
  themes: { fresh: 'Fresco', warm: 'Caldo', mono: 'Mono', ocean: 'Oceano' },
  mode: 'Chiaro o scuro',
  modes: { light: 'Chiaro', dark: 'Scuro', system: 'Sistema' },
  language: 'Lingua',
  notifications: 'Notifiche',
  notificationStates: {
    granted: 'Consentite',
    denied: 'Disattivate',
    undetermined: 'Da attivare',
    inexact: 'Possibili ritardi',
  },
  export: 'Esporta le mie ricette',
};

export const account = {
  title: 'Account',
  displayName: 'Nome visualizzato',
  signedInAs: 'Accesso effettuato come {{email}}',
  signOut: 'Esci',
  signOutTitle: 'Vuoi uscire?',
  signOutMessage:
    'Le tue ricette sono al sicuro nel tuo account. Verranno rimosse da questo telefono insieme ai timer.',
  unsyncedChanges_one:
    '{{count}} modifica non è ancora sincronizzata con il tuo account e andrà persa se esci ora.',
  unsyncedChanges_other:
    '{{count}} modifiche non sono ancora sincronizzate con il tuo account e andranno perse se esci ora.',
  delete: 'Elimina account',
  deleteTitle: 'Eliminare il tuo account?',
  deleteMessage:
    'Ricette, bozze, chat, immagini e dati di utilizzo verranno tutti eliminati e ogni telefono verrà disconnesso. L’operazione è irreversibile.',
  deleteConfirm: 'Elimina tutto',
};

export const voice = {
  title: 'Comandi vocali',
  headings: {
    ios: 'Usa Tamarindo con Siri',
    android: 'Usa Tamarindo con il tuo assistente vocale',
  },
  pronunciation: 'Si pronuncia {{pronunciation}}.',
  otherNames: 'Siri riconosce anche «{{first}}», «{{second}}» e «{{third}}».',
  try: 'Prova',
  tryLabel: 'Prova: {{text}}',
  results: {
    open: 'Apre «Le mie ricette»',
    startRecipe: 'Apre «Descrivi un piatto»',
    describeDish: 'Parte da quello che ti va',
    useIngredients: 'Parte da quello che hai',
    importLink: 'Apre «Importa un video»',
    search: 'Cerca tra le tue ricette',
    openRecipe: 'Apre la ricetta',
    cookRecipe: 'La apre in modalità cucina',
  },
  notes: {
    ios: 'Siri ascolta nella lingua scelta nelle sue impostazioni, qualunque sia quella dell’app.',
    android:
      'Per fare altro oltre ad aprire l’app serve l’Assistente Google, e con Gemini potrebbe non funzionare. Puoi anche tenere premuta l’icona dell’app per iniziare una ricetta.',
  },
};

export const privacy = {
  title: 'Utilizzo e diagnostica',
  switch: 'Condividi dati di utilizzo e arresti anomali',
  topics: {
    usage: {
      title: 'Cosa condivide questa opzione',
      text: 'Quali funzioni usi e dove l’app si è bloccata, mai le tue ricette o le chat. I dati sono collegati al tuo account, arrivano solo al nostro server e vengono eliminati dopo 90 giorni.',
    },
    account: {
      title: 'Cosa contiene il tuo account',
      text: 'Il tuo indirizzo email, il nome e le impostazioni, le ricette con le loro chat e immagini, e i link che importi.',
    },
    ai: {
      title: 'Cosa vede il servizio di IA',
      text: 'Le tue richieste e la bozza sullo schermo con i messaggi recenti. Per un’importazione: l’audio del video, alcuni fotogrammi, la didascalia e i commenti dell’autore. Mai il tuo indirizzo email o il tuo nome.',
    },
    control: {
      title: 'Decidi sempre tu',
      text: 'Niente pubblicità né tracker. Puoi esportare le ricette o eliminare l’account quando vuoi dalle Impostazioni.',
    },
  },
};

export const about = {
  title: 'Informazioni',
  version: 'Versione {{version}}',
  licenses: 'Licenze',
  nutritionCredit:
    'I valori nutrizionali sono stime. La nostra tabella degli alimenti è confrontata con lo USDA National Nutrient Database for Standard Reference, Release 28.',
};
