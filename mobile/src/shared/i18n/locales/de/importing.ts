export const importing = {
  title: 'Video importieren',
  heading: 'Etwas Leckeres entdeckt?',
  link: 'Instagram-Link',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: 'Einfügen',
  clipboardEmpty: 'Nichts zum Einfügen. Kopiere zuerst den Link in Instagram.',
  submit: 'Rezept holen',
  submitAgain: 'Erneut importieren',
  alreadyImported: 'Dieses Video hast du schon importiert',
  openExisting: 'Rezept öffnen',
  tryAnother: 'Anderen Link probieren',
  queued: 'Gleich geht’s los',
  offline:
    'Du bist offline. Der Import läuft weiter, und der Entwurf kommt, sobald du wieder online bist.',
  canLeave: 'Du musst nicht warten. Das Rezept landet in deinen Entwürfen.',
  shareWaiting: 'Warten auf Verbindung',
  shareReady: 'Bereit zum Import',
  hint: {
    title: 'Oder teile es direkt aus Instagram',
    open: 'Reel öffnen',
    share: 'Auf „Teilen“ tippen',
    choose: 'Tamarindo wählen',
  },
  linkProblems: {
    no_link: 'Füge den Link zu einem Reel oder Videobeitrag auf Instagram ein.',
    not_https: 'Der Link muss mit https:// beginnen.',
    other_site:
      'Dieser Link ist nicht von Instagram. Füge den Link zu einem Reel oder Videobeitrag ein.',
    profile: 'Dieser Link führt zu einem Profil. Öffne dort ein Video und kopiere dessen Link.',
    story:
      'Dieser Link führt zu einer Story, die sich nicht importieren lässt. Nimm ein Reel oder einen Videobeitrag.',
    audio: 'Dieser Link führt zu einem Audio. Öffne dort ein Reel und kopiere dessen Link.',
    not_a_post: 'Dieser Instagram-Link führt zu keinem Reel oder Videobeitrag.',
  },
  stages: {
    fetching: {
      name: 'Laden',
      heading: 'Wir laden das Video',
      task: 'Video und Beschreibung',
      result: 'Beitrag gefunden',
    },
    listening: {
      name: 'Zuhören',
      heading: 'Wir hören zu',
      task: 'Das Gesagte wird mitgeschrieben',
    },
    watching: {
      name: 'Ansehen',
      heading: 'Wir sehen uns das Video an',
      task: 'Szenen und eingeblendeter Text werden gesucht',
      result: 'Alles angesehen',
    },
    writing: {
      name: 'Schreiben',
      heading: 'Wir schreiben dein Rezept',
      task: 'Mengen, Schritte und Timer',
      result: 'Dein Entwurf ist fertig',
    },
  },
  speech: {
    heard: 'Alles mitgeschrieben',
    none: 'In diesem Video spricht niemand',
    failed: 'Zuhören hat diesmal nicht geklappt',
  },
  failures: {
    private: {
      reason: 'Dieser Beitrag ist privat',
      advice:
        'Nur öffentliche Beiträge lassen sich importieren. Wenn du das Rezept sehen kannst, beschreibe stattdessen das Gericht.',
    },
    removed: {
      reason: 'Dieser Beitrag ist nicht verfügbar',
      advice:
        'Vielleicht wurde er gelöscht oder auf privat gestellt. Prüfe, ob sich der Link in Instagram noch öffnet.',
    },
    restricted: {
      reason: 'Dieser Beitrag ist eingeschränkt',
      advice:
        'Instagram zeigt ihn nur bestimmten angemeldeten Personen, daher lässt er sich nicht importieren.',
    },
    not_a_post: {
      reason: 'Dieser Link führt zu keinem Video',
      advice: 'Öffne das Reel in Instagram, kopiere den Link und versuch es noch einmal.',
    },
    unreadable_video: {
      reason: 'Das Video ließ sich nicht abspielen',
      advice:
        'Die Datei scheint beschädigt zu sein. Versuch es noch einmal oder nimm ein anderes Video.',
    },
    too_long: {
      reason: 'Dieses Video ist zu lang',
      advice: 'Du kannst Videos mit bis zu 10 Minuten importieren. Probier ein kürzeres.',
    },
    too_large: {
      reason: 'Dieses Video ist zu groß',
      advice: 'So große Dateien können wir nicht verarbeiten. Probier ein kürzeres Video.',
    },
    no_recipe: {
      reason: 'Kein Rezept gefunden',
      advice:
        'In diesem Beitrag haben wir nichts zum Nachkochen gefunden. Probier ein anderes Video oder schreib das Rezept selbst.',
    },
    instagram_blocked: {
      reason: 'Instagram lässt uns nicht rein',
      advice: 'Unsere Anfragen werden gerade begrenzt. Versuch es in ein paar Minuten noch einmal.',
    },
    download_failed: {
      reason: 'Das Video wurde nicht geladen',
      advice: 'Die Verbindung zu Instagram ist fehlgeschlagen. Versuch es noch einmal.',
    },
    ai_unavailable: {
      reason: 'Der Assistent ist nicht verfügbar',
      advice:
        'Wir haben den Beitrag, konnten das Rezept aber nicht schreiben. Versuch es gleich noch einmal.',
    },
    timeout: {
      reason: 'Das hat zu lange gedauert',
      advice: 'Der Import wurde abgebrochen. Versuch es noch einmal.',
    },
    server_error: {
      reason: 'Der Import wurde unterbrochen',
      advice: 'Bei uns ist etwas schiefgelaufen. Versuch es noch einmal.',
    },
  },
};

export const evidence = {
  caption: {
    tag: 'Im Text',
    explanation: 'Das hat der Creator in die Beschreibung oder einen Kommentar geschrieben.',
  },
  heard: { tag: 'Gehört {{time}}', explanation: 'Das wird im Video etwa bei {{time}} gesagt.' },
  seen: { tag: 'Gesehen {{time}}', explanation: 'Das ist im Video bei {{time}} zu sehen.' },
  estimated: {
    tag: 'Geschätzt',
    explanation:
      'Diese Menge haben wir im Beitrag nicht gefunden und deshalb geschätzt. Schmeck zwischendurch ab.',
  },
  frame: 'Das Video bei {{time}}',
};
