export const importing = {
  title: 'Importa un video',
  heading: 'Hai visto qualcosa di buono?',
  link: 'Link di Instagram',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: 'Incolla',
  clipboardEmpty: 'Non c’è niente da incollare. Prima copia il link su Instagram.',
  submit: 'Ottieni la ricetta',
  submitAgain: 'Importa di nuovo',
  alreadyImported: 'Hai già importato questo video',
  openExisting: 'Apri la ricetta',
  tryAnother: 'Prova un altro link',
  queued: 'Ci prepariamo',
  offline: 'Sei offline. L’importazione continua e la bozza arriverà quando tornerai online.',
  canLeave: 'Puoi anche uscire. Troverai la ricetta in Bozze.',
  shareWaiting: 'In attesa di connessione',
  shareReady: 'Pronto da importare',
  hint: {
    title: 'Oppure condividilo direttamente da Instagram',
    open: 'Apri il reel',
    share: 'Tocca Condividi',
    choose: 'Scegli Tamarindo',
  },
  linkProblems: {
    no_link: 'Incolla il link di un reel o di un video di Instagram.',
    not_https: 'Il link deve iniziare con https://.',
    other_site: 'Questo link non è di Instagram. Incolla quello di un reel o di un post con video.',
    profile: 'Questo è il link di un profilo. Apri uno dei suoi video e copia quel link.',
    story:
      'Questo è il link di una storia, che non si può importare. Usa un reel o un post con video.',
    audio: 'Questo è il link di un audio. Apri uno dei suoi reel e copia quel link.',
    not_a_post: 'Questo link di Instagram non porta a un reel o a un post con video.',
  },
  stages: {
    fetching: {
      name: 'Download',
      heading: 'Scarichiamo il video',
      task: 'Recuperiamo il video e la didascalia',
      result: 'Post trovato',
    },
    listening: {
      name: 'Ascolto',
      heading: 'Ascoltiamo chi cucina',
      task: 'Annotiamo quello che viene detto',
    },
    watching: {
      name: 'Visione',
      heading: 'Guardiamo il video',
      task: 'Cerchiamo scene e scritte sullo schermo',
      result: 'Video esaminato',
    },
    writing: {
      name: 'Scrittura',
      heading: 'Scriviamo la tua ricetta',
      task: 'Dosi, passaggi e timer',
      result: 'La tua bozza è pronta',
    },
  },
  speech: {
    heard: 'Spiegazione annotata',
    none: 'In questo video non parla nessuno',
    failed: 'Stavolta l’ascolto non è riuscito',
  },
  failures: {
    private: {
      reason: 'Questo post è privato',
      advice:
        'Si possono importare solo i post pubblici. Se riesci a vedere la ricetta, prova a descrivere il piatto.',
    },
    removed: {
      reason: 'Questo post non è disponibile',
      advice:
        'Forse è stato rimosso o reso privato. Controlla che il link si apra ancora su Instagram.',
    },
    restricted: {
      reason: 'Questo post ha delle restrizioni',
      advice:
        'Instagram lo mostra solo ad alcuni utenti che hanno effettuato l’accesso, quindi non si può importare.',
    },
    not_a_post: {
      reason: 'Questo link non porta a un video',
      advice: 'Apri il reel su Instagram, copia il link e riprova.',
    },
    unreadable_video: {
      reason: 'Impossibile riprodurre il video',
      advice: 'Il file sembra danneggiato. Riprova o usa un altro video.',
    },
    too_long: {
      reason: 'Questo video è troppo lungo',
      advice: 'Si possono importare video fino a 10 minuti. Provane uno più breve.',
    },
    too_large: {
      reason: 'Questo video è troppo pesante',
      advice: 'Il file supera le dimensioni consentite. Prova con un video più breve.',
    },
    no_recipe: {
      reason: 'Nessuna ricetta trovata',
      advice:
        'In questo post non abbiamo trovato piatti da cucinare. Prova con un altro video o scrivi tu la ricetta.',
    },
    instagram_blocked: {
      reason: 'Instagram non ci fa entrare',
      advice: 'Al momento sta limitando le nostre richieste. Riprova tra qualche minuto.',
    },
    download_failed: {
      reason: 'Il video non è stato scaricato',
      advice: 'La connessione a Instagram non è riuscita. Riprova.',
    },
    ai_unavailable: {
      reason: 'L’assistente non è disponibile',
      advice: 'Abbiamo il post, ma non siamo riusciti a scrivere la ricetta. Riprova tra poco.',
    },
    timeout: {
      reason: 'Ci è voluto troppo tempo',
      advice: 'L’importazione è stata fermata. Riprova.',
    },
    server_error: {
      reason: 'L’importazione si è interrotta',
      advice: 'Qualcosa è andato storto da parte nostra. Riprova.',
    },
  },
};

export const evidence = {
  caption: {
    tag: 'Didascalia',
    explanation: 'L’autore l’ha scritto nella didascalia o in un commento.',
  },
  heard: {
    tag: 'Detto {{time}}',
    explanation: 'Viene detto nel video intorno al minuto {{time}}.',
  },
  seen: { tag: 'Visto {{time}}', explanation: 'Si vede nel video al minuto {{time}}.' },
  estimated: {
    tag: 'Stima',
    explanation:
      'Non abbiamo trovato questa dose nel post, quindi l’abbiamo stimata. Assaggia man mano.',
  },
  frame: 'Il video al minuto {{time}}',
};
