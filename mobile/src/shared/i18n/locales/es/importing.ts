export const importing = {
  title: 'Importar un vídeo',
  heading: '¿Has visto algo rico?',
  link: 'Enlace de Instagram',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: 'Pegar',
  clipboardEmpty: 'No hay nada que pegar. Copia primero el enlace en Instagram.',
  submit: 'Obtener la receta',
  submitAgain: 'Volver a importar',
  alreadyImported: 'Ya has importado este vídeo',
  openExisting: 'Abrir la receta',
  tryAnother: 'Probar otro enlace',
  queued: 'Preparando todo',
  offline:
    'No tienes conexión. La importación continúa y el borrador llegará cuando vuelvas a conectarte.',
  canLeave: 'Puedes salir. La receta te esperará en Borradores.',
  shareWaiting: 'Esperando conexión',
  shareReady: 'Listo para importar',
  hint: {
    title: 'O compártelo directamente desde Instagram',
    open: 'Abre el reel',
    share: 'Toca Compartir',
    choose: 'Elige Tamarindo',
  },
  linkProblems: {
    no_link: 'Pega el enlace de un reel o un vídeo de Instagram.',
    not_https: 'El enlace debe empezar por https://.',
    other_site: 'Ese enlace no es de Instagram. Pega el de un reel o una publicación con vídeo.',
    profile: 'Ese enlace es de un perfil. Abre uno de sus vídeos y copia su enlace.',
    story:
      'Ese enlace es de una historia, y no se puede importar. Usa un reel o una publicación con vídeo.',
    audio: 'Ese enlace es de un audio. Abre uno de sus reels y copia su enlace.',
    not_a_post: 'Ese enlace de Instagram no es de un reel ni de una publicación con vídeo.',
  },
  stages: {
    fetching: {
      name: 'Descargando',
      heading: 'Descargando el vídeo',
      task: 'Obteniendo el vídeo y su descripción',
      result: 'Publicación encontrada',
    },
    listening: {
      name: 'Escuchando',
      heading: 'Escuchando la explicación',
      task: 'Anotando lo que se dice',
    },
    watching: {
      name: 'Mirando',
      heading: 'Mirando el vídeo',
      task: 'Buscando escenas y texto en pantalla',
      result: 'Vídeo revisado',
    },
    writing: {
      name: 'Escribiendo',
      heading: 'Escribiendo tu receta',
      task: 'Cantidades, pasos y tiempos',
      result: 'Tu borrador está listo',
    },
  },
  speech: {
    heard: 'Explicación anotada',
    none: 'En este vídeo no habla nadie',
    failed: 'Esta vez no hemos podido escucharlo',
  },
  failures: {
    private: {
      reason: 'Esta publicación es privada',
      advice:
        'Solo se pueden importar publicaciones públicas. Si puedes ver la receta, prueba a describir el plato.',
    },
    removed: {
      reason: 'Esta publicación no está disponible',
      advice:
        'Puede que se haya eliminado o que ahora sea privada. Comprueba que el enlace aún se abre en Instagram.',
    },
    restricted: {
      reason: 'Esta publicación está restringida',
      advice:
        'Instagram solo la muestra a algunos usuarios con sesión iniciada, así que no se puede importar.',
    },
    not_a_post: {
      reason: 'Este enlace no es de un vídeo',
      advice: 'Abre el reel en Instagram, copia su enlace e inténtalo de nuevo.',
    },
    unreadable_video: {
      reason: 'No se ha podido reproducir el vídeo',
      advice: 'El archivo parece dañado. Inténtalo de nuevo o usa otro vídeo.',
    },
    too_long: {
      reason: 'Este vídeo es demasiado largo',
      advice: 'Se pueden importar vídeos de hasta 10 minutos. Prueba con uno más corto.',
    },
    too_large: {
      reason: 'Este vídeo pesa demasiado',
      advice: 'El archivo supera el tamaño que admitimos. Prueba con un vídeo más corto.',
    },
    no_recipe: {
      reason: 'No se ha encontrado ninguna receta',
      advice:
        'No hemos visto ningún plato que cocinar en esta publicación. Prueba con otro vídeo o escribe tú la receta.',
    },
    instagram_blocked: {
      reason: 'Instagram no nos deja entrar',
      advice:
        'Ahora mismo está limitando nuestras solicitudes. Inténtalo de nuevo en unos minutos.',
    },
    download_failed: {
      reason: 'El vídeo no se ha descargado',
      advice: 'Ha fallado la conexión con Instagram. Inténtalo de nuevo.',
    },
    ai_unavailable: {
      reason: 'El asistente no está disponible',
      advice:
        'Tenemos la publicación, pero no hemos podido escribir la receta. Inténtalo de nuevo en un momento.',
    },
    timeout: {
      reason: 'Ha tardado demasiado',
      advice: 'Se ha detenido la importación. Inténtalo de nuevo.',
    },
    server_error: {
      reason: 'La importación se ha interrumpido',
      advice: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
    },
  },
};

export const evidence = {
  caption: {
    tag: 'Descripción',
    explanation: 'El autor lo escribió en la descripción o en un comentario.',
  },
  heard: { tag: 'Oído {{time}}', explanation: 'Se dice en el vídeo hacia el minuto {{time}}.' },
  seen: { tag: 'Visto {{time}}', explanation: 'Se ve en el vídeo en el minuto {{time}}.' },
  estimated: {
    tag: 'Estimado',
    explanation:
      'No hemos encontrado esta cantidad en la publicación, así que la hemos calculado a ojo. Ve probando mientras cocinas.',
  },
  frame: 'El vídeo en el minuto {{time}}',
};
