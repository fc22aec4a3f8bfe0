export const cooking = {
  start: 'Passer en cuisine',
  resume: 'Reprendre la recette',
  close: 'Quitter le mode cuisine',
  progress: 'Étape {{number}} sur {{total}}',
  previous: 'Précédent',
  finish: 'Terminer',
  allDone: 'Étapes terminées',
  finishedTitle: 'Bon appétit\u00a0!',
  finishedMessage: '{{title}}\u00a0: il n’y a plus qu’à servir.',
};

export const timers = {
  title: 'Minuteurs',
  step: 'Étape {{number}}',
  start: 'Lancer un minuteur de {{duration}}',
  set: 'Régler un minuteur',
  showAll: 'Tous les minuteurs ({{total}})',
  pause: 'Pause',
  resume: 'Reprendre',
  cancel: 'Annuler le minuteur',
  dismiss: 'Retirer le minuteur',
  addMinute: '+1 min',
  addMinuteLabel: 'Une minute de plus',
  removeMinuteLabel: 'Une minute de moins',
  paused: 'En pause',
  done: 'Fini',
  pillLabel: 'Minuteurs\u00a0: {{status}}',
  finished: 'Temps écoulé\u00a0: {{title}}',
  limitReached:
    'Vous pouvez lancer jusqu’à {{limit}} minuteurs à la fois. Annulez-en un pour en lancer un autre.',
  emptyTitle: 'Aucun minuteur en cours',
  emptyMessage: 'Lancez-en un depuis n’importe quelle étape d’une recette.',
  channelName: 'Minuteurs de cuisine',
  notificationsOff:
    'Les notifications sont désactivées\u00a0: les minuteurs ne sonnent que dans l’app.',
  exactAlarmsOff:
    'Autorisez «\u00a0Alarmes et rappels\u00a0», sinon les minuteurs risquent de sonner en retard quand l’app est fermée.',
  openSettings: 'Réglages',
};
