export const cooking = {
  start: 'Jetzt kochen',
  resume: 'Weiterkochen',
  close: 'Kochmodus verlassen',
  progress: 'Schritt {{number}} von {{total}}',
  previous: 'Zurück',
  finish: 'Abschließen',
  allDone: 'Alle Schritte erledigt',
  finishedTitle: 'Guten Appetit!',
  finishedMessage: '„{{title}}“ kann serviert werden.',
};

export const timers = {
  title: 'Timer',
  step: 'Schritt {{number}}',
  start: 'Timer für {{duration}} starten',
  set: 'Timer stellen',
  showAll: 'Alle Timer ({{total}})',
  pause: 'Pause',
  resume: 'Fortsetzen',
  cancel: 'Timer abbrechen',
  dismiss: 'Timer entfernen',
  addMinute: '+1 Min.',
  addMinuteLabel: 'Eine Minute mehr',
  removeMinuteLabel: 'Eine Minute weniger',
  paused: 'Pausiert',
  done: 'Fertig',
  pillLabel: 'Timer: {{status}}',
  finished: 'Die Zeit ist um: {{title}}',
  limitReached:
    'Es können höchstens {{limit}} Timer gleichzeitig laufen. Brich einen ab, um einen neuen zu starten.',
  emptyTitle: 'Kein Timer läuft',
  emptyMessage: 'Du kannst bei jedem Rezeptschritt einen starten.',
  channelName: 'Küchentimer',
  notificationsOff: 'Benachrichti\u00ADgungen sind aus, daher klingeln Timer nur in der App.',
  exactAlarmsOff:
    'Erlaube „Wecker und Erinnerungen“, sonst klingeln Timer bei geschlossener App eventuell zu spät.',
  openSettings: 'Einstellungen',
};
