export const cooking = {
  start: 'Empezar a cocinar',
  resume: 'Seguir cocinando',
  close: 'Salir del modo cocina',
  progress: 'Paso {{number}} de {{total}}',
  previous: 'Anterior',
  finish: 'Terminar',
  allDone: 'Pasos completados',
  finishedTitle: '¡Buen provecho!',
  finishedMessage: 'Ya puedes servir «{{title}}».',
};

export const timers = {
  title: 'Temporizadores',
  step: 'Paso {{number}}',
  start: 'Poner temporizador de {{duration}}',
  set: 'Poner temporizador',
  showAll: 'Ver todos ({{total}})',
  pause: 'Pausar',
  resume: 'Reanudar',
  cancel: 'Cancelar temporizador',
  dismiss: 'Quitar temporizador',
  addMinute: '+1 min',
  addMinuteLabel: 'Un minuto más',
  removeMinuteLabel: 'Un minuto menos',
  paused: 'En pausa',
  done: 'Fin',
  pillLabel: 'Temporizadores: {{status}}',
  finished: 'Se acabó el tiempo: {{title}}',
  limitReached:
    'Puedes tener hasta {{limit}} temporizadores a la vez. Cancela uno para poner otro.',
  emptyTitle: 'No hay temporizadores en marcha',
  emptyMessage: 'Pon uno desde cualquier paso de una receta.',
  channelName: 'Temporizadores de cocina',
  notificationsOff:
    'Las notificaciones están desactivadas: los temporizadores solo suenan dentro de la app.',
  exactAlarmsOff:
    'Permite «Alarmas y recordatorios» o los temporizadores podrían sonar tarde con la app cerrada.',
  openSettings: 'Ajustes',
};
