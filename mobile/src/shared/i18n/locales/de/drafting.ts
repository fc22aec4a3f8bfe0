export const create = {
  newRecipe: 'Neues Rezept',
  actions: {
    import: { title: 'Link einfügen', hint: 'Aus einem Instagram-Video' },
    describe: { title: 'Rezept nach Wunsch', hint: 'Beschreibe, worauf du Lust hast' },
    ingredients: { title: 'Meine Zutaten verwenden', hint: 'Koche mit dem, was da ist' },
  },
  submit: 'Rezept erstellen',
  writeMyself: 'Selbst schreiben',
  requestsLeft: 'Heute noch {{remaining}} von {{limit}} Anfragen übrig',
  offline: 'Du bist offline. Import und Assistent brauchen eine Verbindung.',
};

export const describe = {
  heading: 'Worauf hast du Lust?',
  placeholder: 'Cremige Zitronenpasta, die auch meine Kinder essen, ohne Nüsse',
  emptyPrompt: 'Schreib, was du kochen möchtest.',
  ideas: 'Brauchst du eine Idee?',
};

export const pantry = {
  heading: 'Was hast du da?',
  placeholder: 'Eier, Spinat, Feta',
  hint: 'Tippe eine Liste ein oder füge sie ein. Wir setzen nur Grundzutaten wie Salz, Pfeffer und Öl voraus und markieren alles, was du sonst noch brauchst.',
  add: 'Zur Liste hinzufügen',
  remove: '{{name}} entfernen',
  emptyList: 'Füge mindestens eine Zutat hinzu.',
  tooMany: 'Das sind zu viele. Verwende höchstens {{limit}} Zutaten.',
  itemTooLong: 'Eine Zutat ist länger als {{limit}} Zeichen. Trenne die Zutaten mit Kommas.',
};

export const wishes = {
  diet: 'Ernährung',
  diets: {
    vegetarian: 'Vegetarisch',
    vegan: 'Vegan',
    'gluten-free': 'Glutenfrei',
    'dairy-free': 'Milchfrei',
    'nut-free': 'Nussfrei',
  },
  readyIn: 'Fertig in',
  anyServings: 'Egal',
};

export const editor = {
  title: 'Entwurf',
  untitled: 'Mein Rezept',
  preview: 'Entwurfsvorschau',
  expand: 'Vorschau vergrößern',
  collapse: 'Vorschau verkleinern',
  editHint: 'Öffnet den Eintrag zum Bearbeiten',
  saving: 'Sichern …',
  autosaved: 'Gesichert',
  save: 'Rezept speichern',
  replaceTitle: 'Neuere Version ersetzen?',
  replaceMessage:
    'Das gespeicherte Rezept wurde geändert, nachdem du diesen Entwurf begonnen hast. Speichern ersetzt diese Änderungen.',
  replaceConfirm: 'Ersetzen',
  unsavedChanges: 'Nicht gespeichert',
  undo: 'Letzte Änderung rückgängig machen',
  discard: 'Verwerfen',
  discardTitle: 'Diesen Entwurf verwerfen?',
  discardMessage: 'Der Entwurf und sein Chat werden gelöscht.',
  discardEditMessage:
    'Deine Änderungen gehen verloren. Das gespeicherte Rezept bleibt, wie es ist.',
  discardConfirm: 'Entwurf verwerfen',
  add: { ingredients: 'Zutat hinzufügen', steps: 'Schritt hinzufügen' },
  changes: { added: 'Neu', removed: 'Entfernt', changed: 'Geändert' },
  toBuy: 'Einkaufen',
};

export const chat = {
  thread: 'Chat',
  message: 'Nachricht',
  placeholder: 'Was soll anders sein?',
  placeholderWithoutDraft: 'Wünsch dir ein Rezept …',
  send: 'Senden',
  greeting: 'Sag mir, was ich ändern soll, oder tippe auf eine Zeile, um sie selbst zu bearbeiten.',
  thinking: 'Ich überlege …',
  writing: 'Rezept entsteht\u00A0…',
  stillWriting: 'Dein Rezept wird weitergeschrieben und landet in deinen Entwürfen.',
  notWritten: 'Das Rezept wurde nicht erstellt',
  slow: 'Das dauert länger als sonst.',
  undone: 'Die letzte Änderung wurde rückgängig gemacht.',
  showEarlier: 'Ältere Nachrichten anzeigen',
  keepQuestion: 'Diesen Entwurf behalten?',
  nextEitherWay: 'Danach geht es so oder so mit „{{title}}“ weiter.',
  keepDraft: 'Behalten',
};

export const forms = {
  editDetails: 'Details bearbeiten',
  editIngredient: 'Zutat bearbeiten',
  editStep: 'Schritt bearbeiten',
  title: 'Titel',
  prepMinutes: 'Arbeitszeit (Min.)',
  cookMinutes: 'Garzeit (Min.)',
  scaleAmounts: 'Mengen umrechnen',
  name: 'Zutat',
  amount: 'Menge',
  unit: 'Einheit',
  note: 'Notiz',
  instruction: 'Anleitung',
  timerMinutes: 'Timer (Min.)',
  stepIngredients: 'Zutaten in diesem Schritt',
  removeIngredient: 'Zutat entfernen',
  removeStep: 'Schritt entfernen',
  required: 'Dieses Feld darf nicht leer sein.',
  numberProblems: {
    not_a_number: 'Gib eine Zahl ein, z. B. 2 oder 1,5 oder 1 1/2.',
    ambiguous: 'Diese Zahl ist nicht eindeutig. Schreib z. B. 1500 oder 1,5.',
    out_of_range: 'Diese Zahl ist zu klein oder zu groß.',
  },
};
