export const create = {
  newRecipe: 'Nuova ricetta',
  actions: {
    import: { title: 'Incolla link', hint: 'Da un video di Instagram' },
    describe: { title: 'Descrivi un piatto', hint: 'Racconta di cosa hai voglia' },
    ingredients: { title: 'Usa quello che ho', hint: 'Cucina con i tuoi ingredienti' },
  },
  submit: 'Crea la mia ricetta',
  writeMyself: 'La scrivo io',
  requestsLeft: 'Richieste rimaste oggi: {{remaining}} su {{limit}}',
  offline: 'Sei offline. Per importare e usare l’assistente serve una connessione.',
};

export const describe = {
  heading: 'Di cosa hai voglia?',
  placeholder: 'Una pasta cremosa al limone che piaccia ai miei bambini, senza frutta a guscio',
  emptyPrompt: 'Scrivi cosa vuoi cucinare.',
  ideas: 'Ti serve un’idea?',
};

export const pantry = {
  heading: 'Cosa hai in casa?',
  placeholder: 'uova, spinaci, feta',
  hint: 'Scrivi o incolla una lista. Diamo per scontate solo le basi, come sale, pepe e olio, e segnaliamo tutto quello che ti manca.',
  add: 'Aggiungi alla lista',
  remove: 'Rimuovi {{name}}',
  emptyList: 'Aggiungi almeno un ingrediente.',
  tooMany: 'Sono troppi. Usa al massimo {{limit}} ingredienti.',
  itemTooLong: 'Un ingrediente supera i {{limit}} caratteri. Separali con una virgola.',
};

export const wishes = {
  diet: 'Dieta',
  diets: {
    vegetarian: 'Vegetariana',
    vegan: 'Vegana',
    'gluten-free': 'Senza glutine',
    'dairy-free': 'Senza latticini',
    'nut-free': 'Senza frutta a guscio',
  },
  readyIn: 'Pronta in',
  anyServings: 'Libere',
};

export const editor = {
  title: 'Bozza',
  untitled: 'La mia ricetta',
  preview: 'Anteprima della bozza',
  expand: 'Espandi anteprima',
  collapse: 'Riduci anteprima',
  editHint: 'Apre l’elemento per modificarlo',
  saving: 'Salvataggio…',
  autosaved: 'Salvata',
  save: 'Salva ricetta',
  replaceTitle: 'Sostituire la versione più recente?',
  replaceMessage:
    'La ricetta salvata è cambiata dopo che hai iniziato questa bozza. Salvando sostituirai quelle modifiche.',
  replaceConfirm: 'Sostituisci',
  unsavedChanges: 'Modifiche non salvate',
  undo: 'Annulla l’ultima modifica',
  discard: 'Scarta',
  discardTitle: 'Scartare questa bozza?',
  discardMessage: 'La bozza e la sua chat verranno eliminate.',
  discardEditMessage: 'Le modifiche andranno perse. La ricetta salvata resta com’è.',
  discardConfirm: 'Scarta bozza',
  add: { ingredients: 'Aggiungi ingrediente', steps: 'Aggiungi passaggio' },
  changes: { added: 'Aggiunto', removed: 'Rimosso', changed: 'Cambiato' },
  toBuy: 'Da comprare',
};

export const chat = {
  thread: 'Chat',
  message: 'Messaggio',
  placeholder: 'Chiedi una modifica…',
  placeholderWithoutDraft: 'Chiedi una ricetta…',
  send: 'Invia',
  greeting: 'Dimmi cosa cambiare, oppure tocca una riga per modificarla tu.',
  thinking: 'Ci sto pensando…',
  writing: 'Sto scrivendo la ricetta…',
  stillWriting: 'Stiamo ancora scrivendo. Troverai la ricetta in Bozze.',
  notWritten: 'La ricetta non è stata scritta',
  slow: 'Ci sta mettendo più del solito.',
  undone: 'L’ultima modifica è stata annullata.',
  showEarlier: 'Mostra messaggi precedenti',
  keepQuestion: 'Vuoi tenere questa bozza?',
  nextEitherWay: 'In ogni caso, poi si passa a «{{title}}».',
  keepDraft: 'Tieni bozza',
};

export const forms = {
  editDetails: 'Modifica dettagli',
  editIngredient: 'Modifica ingrediente',
  editStep: 'Modifica passaggio',
  title: 'Titolo',
  prepMinutes: 'Preparazione (min)',
  cookMinutes: 'Cottura (min)',
  scaleAmounts: 'Ricalcola le dosi',
  name: 'Ingrediente',
  amount: 'Quantità',
  unit: 'Unità',
  note: 'Nota',
  instruction: 'Cosa fare',
  timerMinutes: 'Timer (min)',
  stepIngredients: 'Ingredienti di questo passaggio',
  removeIngredient: 'Rimuovi ingrediente',
  removeStep: 'Rimuovi passaggio',
  required: 'Questo campo non può restare vuoto.',
  numberProblems: {
    not_a_number: 'Inserisci un numero, come 2 o 1,5 o 1 1/2.',
    ambiguous: 'Questo numero si può leggere in due modi. Scrivi ad esempio 1500 o 1,5.',
    out_of_range: 'Il numero è troppo piccolo o troppo grande.',
  },
};
