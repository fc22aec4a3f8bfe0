export const common = {
  back: 'Atrás',
  backToRecipes: 'Volver a Mis recetas',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  dismiss: 'Ocultar',
  done: 'Listo',
  loading: 'Cargando',
  next: 'Siguiente',
  off: 'Desactivado',
  on: 'Activado',
  quoted: '«{{text}}»',
  retry: 'Reintentar',
  tooLong: 'Es demasiado largo. Usa {{limit}} caracteres como máximo.',
};

export const errors = {
  network: 'No se ha podido conectar con Tamarindo. Revisa tu conexión e inténtalo de nuevo.',
  storage_failed: 'No se ha podido guardar en este teléfono. Libera espacio e inténtalo de nuevo.',
  draft_changed: 'Has cambiado el borrador mientras tanto, así que la respuesta no se ha aplicado.',
  invalid_request:
    'No se ha aceptado la solicitud. Revisa lo que has escrito e inténtalo de nuevo.',
  invalid_link: 'Ese enlace no es de un vídeo de Instagram.',
  invalid_code: 'El código es incorrecto o ha caducado. Inténtalo de nuevo o pide otro.',
  unauthorized: 'Tu sesión ha caducado. Vuelve a iniciar sesión.',
  not_found: 'Eso ya no está disponible.',
  recipe_deleted: 'Esa receta se ha eliminado.',
  payload_too_large: 'Es demasiado grande para enviarlo. Acórtalo e inténtalo de nuevo.',
  rate_limited: 'Demasiados intentos por ahora.',
  daily_limit: 'Has agotado las solicitudes de hoy.',
  service_limit: 'El asistente ya no puede atender más solicitudes hoy.',
  recipe_limit:
    'Tu recetario está lleno. Elimina algunas recetas para que se sincronicen las nuevas.',
  import_limit: 'Ya se están importando varios vídeos. Espera a que termine uno.',
  mail_unavailable: 'No hemos podido enviar el correo. Inténtalo de nuevo en un momento.',
  ai_unavailable: 'El asistente no está disponible ahora. Inténtalo de nuevo en un momento.',
  ai_timeout: 'El asistente ha tardado demasiado en responder. Inténtalo de nuevo.',
  ai_refused: 'El asistente no puede ayudarte con eso. Prueba con otras palabras.',
  ai_invalid_reply: 'La receta no ha salido bien. Inténtalo de nuevo.',
  wishes_not_met:
    'La receta no respetaba tu dieta o llevaba alimentos que evitas, así que la hemos descartado. Inténtalo de nuevo.',
  service_unavailable: 'Tamarindo no responde ahora. Inténtalo de nuevo en un momento.',
  internal_error: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
};

export const time = {
  hours: '{{value}} h',
  minutes: '{{value}} min',
  seconds: '{{value}} s',
  separator: ' ',
  resetsToday: 'El límite se restablece hoy a las {{time}}.',
  resetsTomorrow: 'El límite se restablece mañana a las {{time}}.',
};

export const crash = {
  title: 'Algo se nos ha quemado',
  message: 'La app ha tenido un problema. Tus recetas y borradores siguen aquí.',
};
