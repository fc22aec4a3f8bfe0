export const common = {
  back: 'Indietro',
  backToRecipes: 'Torna alle mie ricette',
  cancel: 'Annulla',
  close: 'Chiudi',
  delete: 'Elimina',
  dismiss: 'Nascondi',
  done: 'Fine',
  loading: 'Caricamento',
  next: 'Avanti',
  off: 'No',
  on: 'Sì',
  quoted: '«{{text}}»',
  retry: 'Riprova',
  tooLong: 'Il testo è troppo lungo. Usa al massimo {{limit}} caratteri.',
};

export const errors = {
  network: 'Impossibile raggiungere Tamarindo. Controlla la connessione e riprova.',
  storage_failed: 'Impossibile salvare su questo telefono. Libera un po’ di spazio e riprova.',
  draft_changed: 'Nel frattempo hai modificato la bozza, quindi la risposta non è stata applicata.',
  invalid_request: 'La richiesta non è stata accettata. Controlla cosa hai inserito e riprova.',
  invalid_link: 'Questo non è il link di un video di Instagram.',
  invalid_code: 'Il codice è errato o scaduto. Riprova o richiedine uno nuovo.',
  unauthorized: 'La sessione è scaduta. Accedi di nuovo.',
  not_found: 'Questo contenuto non c’è più.',
  recipe_deleted: 'Questa ricetta è stata eliminata.',
  payload_too_large: 'Il contenuto è troppo grande per essere inviato. Accorcialo e riprova.',
  rate_limited: 'Troppi tentativi per ora.',
  daily_limit: 'Hai esaurito le richieste di oggi.',
  service_limit: 'Per oggi l’assistente è al completo.',
  recipe_limit: 'Il ricettario è pieno. Elimina qualche ricetta per sincronizzare quelle nuove.',
  import_limit: 'Ci sono già diverse importazioni in corso. Aspetta che ne finisca una.',
  mail_unavailable: 'Non siamo riusciti a inviare l’email. Riprova tra poco.',
  ai_unavailable: 'L’assistente non è disponibile al momento. Riprova tra poco.',
  ai_timeout: 'L’assistente ci ha messo troppo a rispondere. Riprova.',
  ai_refused: 'L’assistente non può aiutarti con questa richiesta. Prova con altre parole.',
  ai_invalid_reply: 'La ricetta non è venuta bene. Riprova.',
  wishes_not_met:
    'La ricetta non rispettava la tua dieta o conteneva cibi che eviti, quindi l’abbiamo scartata. Riprova.',
  service_unavailable: 'Tamarindo non risponde al momento. Riprova tra poco.',
  internal_error: 'Qualcosa è andato storto da parte nostra. Riprova.',
};

export const time = {
  hours: '{{value}} h',
  minutes: '{{value}} min',
  seconds: '{{value}} s',
  separator: ' ',
  resetsToday: 'Il limite si azzera oggi alle {{time}}.',
  resetsTomorrow: 'Il limite si azzera domani alle {{time}}.',
};

export const crash = {
  title: 'Abbiamo fatto una frittata',
  message: 'L’app ha avuto un problema. Le tue ricette e le bozze sono ancora qui.',
};
