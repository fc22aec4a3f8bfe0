export const cooking = {
  start: 'Inizia a cucinare',
  resume: 'Continua a cucinare',
  close: 'Esci dalla modalità cucina',
  progress: 'Passaggio {{number}} di {{total}}',
  previous: 'Indietro',
  finish: 'Termina',
  allDone: 'Passaggi completati',
  finishedTitle: 'Buon appetito!',
  finishedMessage: '{{title}}: non resta che servire.',
};

export const timers = {
  title: 'Timer',
  step: 'Passaggio {{number}}',
  start: 'Avvia timer di {{duration}}',
  set: 'Imposta un timer',
  showAll: 'Tutti i timer ({{total}})',
  pause: 'Pausa',
  resume: 'Riprendi',
  cancel: 'Annulla timer',
  dismiss: 'Rimuovi timer',
  addMinute: '+1 min',
  addMinuteLabel: 'Un minuto in più',
  removeMinuteLabel: 'Un minuto in meno',
  paused: 'In pausa',
  done: 'Finito',
  pillLabel: 'Timer: {{status}}',
  finished: 'Tempo scaduto: {{title}}',
  limitReached:
    'Puoi avere al massimo {{limit}} timer alla volta. Annullane uno per avviarne un altro.',
  emptyTitle: 'Nessun timer attivo',
  emptyMessage: 'Avviane uno da qualsiasi passaggio di una ricetta.',
  channelName: 'Timer da cucina',
  notificationsOff: 'Le notifiche sono disattivate, quindi i timer suonano solo nell’app.',
  exactAlarmsOff:
    'Consenti «Sveglie e promemoria», altrimenti ad app chiusa i timer potrebbero suonare in ritardo.',
  openSettings: 'Impostazioni',
};
