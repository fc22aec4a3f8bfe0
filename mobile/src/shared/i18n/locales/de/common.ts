export const common = {
  back: 'Zurück',
  backToRecipes: 'Zu meinen Rezepten',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  dismiss: 'Ausblenden',
  done: 'Fertig',
  loading: 'Wird geladen',
  next: 'Weiter',
  off: 'Aus',
  on: 'Ein',
  quoted: '„{{text}}“',
  retry: 'Erneut versuchen',
  tooLong: 'Das ist zu lang. Verwende höchstens {{limit}} Zeichen.',
};

export const errors = {
  network: 'Tamarindo ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
  storage_failed:
    'Speichern auf diesem Gerät fehlgeschlagen. Gib Speicherplatz frei und versuch es noch einmal.',
  draft_changed:
    'Du hast den Entwurf inzwischen geändert, deshalb wurde die Antwort nicht übernommen.',
  invalid_request:
    'Die Anfrage wurde nicht angenommen. Prüfe deine Eingabe und versuch es noch einmal.',
  invalid_link: 'Das ist kein Link zu einem Instagram-Video.',
  invalid_code:
    'Der Code ist falsch oder abgelaufen. Versuch es noch einmal oder fordere einen neuen an.',
  unauthorized: 'Deine Sitzung ist abgelaufen. Bitte melde dich erneut an.',
  not_found: 'Dieser Inhalt ist nicht mehr da.',
  recipe_deleted: 'Dieses Rezept wurde gelöscht.',
  payload_too_large: 'Das ist zu groß zum Senden. Kürze es und versuch es noch einmal.',
  rate_limited: 'Zu viele Versuche in kurzer Zeit.',
  daily_limit: 'Du hast alle Anfragen für heute aufgebraucht.',
  service_limit: 'Der Assistent ist für heute ausgebucht.',
  recipe_limit:
    'Dein Kochbuch ist voll. Lösche ein paar Rezepte, damit neue synchronisiert werden können.',
  import_limit: 'Es werden schon mehrere Videos importiert. Warte, bis eines fertig ist.',
  mail_unavailable: 'Wir konnten die E-Mail nicht senden. Versuch es gleich noch einmal.',
  ai_unavailable: 'Der Assistent ist gerade nicht verfügbar. Versuch es gleich noch einmal.',
  ai_timeout: 'Der Assistent hat zu lange gebraucht. Versuch es noch einmal.',
  ai_refused: 'Dabei kann der Assistent nicht helfen. Formuliere es anders.',
  ai_invalid_reply: 'Das Rezept ist nicht gelungen. Versuch es noch einmal.',
  wishes_not_met:
    'Das Rezept passte nicht zu deiner Ernährung oder enthielt etwas, das du meidest. Deshalb haben wir es verworfen. Versuch es noch einmal.',
  service_unavailable: 'Tamarindo antwortet gerade nicht. Versuch es gleich noch einmal.',
  internal_error: 'Bei uns ist etwas schiefgelaufen. Versuch es noch einmal.',
};

export const time = {
  hours: '{{value}} Std.',
  minutes: '{{value}} Min.',
  seconds: '{{value}} Sek.',
  separator: ' ',
  resetsToday: 'Das Limit wird heute um {{time}} Uhr zurückgesetzt.',
  resetsTomorrow: 'Das Limit wird morgen um {{time}} Uhr zurückgesetzt.',
};

export const crash = {
  title: 'Da ist etwas übergekocht',
  message: 'In der App ist ein Fehler aufgetreten. Deine Rezepte und Entwürfe sind noch da.',
};
