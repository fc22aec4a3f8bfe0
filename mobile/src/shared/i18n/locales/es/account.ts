export const signIn = {
  tagline:
    'Míralo, compártelo, cocínalo. Cualquier reel de cocina se convierte en una receta fácil de seguir.',
  email: 'Correo electrónico',
  emailPlaceholder: 'nombre@example.com',
  invalidEmail: 'Escribe una dirección de correo, como nombre@example.com.',
  submit: 'Iniciar sesión',
  codeHint: 'Te enviaremos un código de 6 dígitos por correo. Sin contraseña.',
  aiConsent:
    'Al iniciar sesión, aceptas que tus peticiones y los vídeos que importes se envíen a un servicio de IA externo.',
  openIntro: 'Ver cómo funciona',
  checkEmail: 'Revisa tu correo',
  codeSent: 'Hemos enviado un código a {{email}}. Caduca en 10 minutos.',
  code: 'Código de 6 dígitos',
  incompleteCode: 'Escribe los 6 dígitos del correo.',
  wrongCode: 'Revisa los dígitos y usa el código del último correo.',
  verify: 'Continuar',
  resend: 'Reenviar código',
  codeResent: 'Te hemos enviado un código nuevo.',
  changeEmail: 'Cambiar correo',
};

export const intro = {
  skip: 'Omitir',
  start: 'Empezar',
  share: {
    title: 'Comparte un reel y llévate la receta',
    message: 'Tamarindo lo escucha, lo mira y toma nota, y te muestra de dónde sale cada cantidad.',
  },
  chat: {
    title: 'Describe un plato y hazlo tuyo',
    message:
      'Empieza por un antojo o por tus sobras. Pídelo vegetariano, menos picante o para el doble de personas.',
  },
  cook: {
    title: 'Cocina paso a paso',
    message:
      'Letra grande, las cantidades justas y temporizadores que suenan incluso con la app cerrada.',
  },
};

export const settings = {
  title: 'Ajustes',
  theme: 'Tema',
  themes: { fresh: 'Fresco', warm: 'Cálido', mono: 'Neutro', ocean: 'Océano' },
  mode: 'Claro u oscuro',
  modes: { light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
  language: 'Idioma',
  notifications: 'Notificaciones',
  notificationStates: {
    granted: 'Permitidas',
    denied: 'Desactivadas',
    undetermined: 'Sin configurar',
    inexact: 'Posible retraso',
  },
  export: 'Exportar mis recetas',
};

export const account = {
  title: 'Cuenta',
  displayName: 'Nombre visible',
  signedInAs: 'Sesión iniciada como {{email}}',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Tus recetas están a salvo en tu cuenta. Se quitarán de este teléfono, junto con tus temporizadores.',
  unsyncedChanges_one:
    '{{count}} cambio aún no se ha sincronizado con tu cuenta y se perderá si cierras sesión ahora.',
  unsyncedChanges_other:
    '{{count}} cambios aún no se han sincronizado con tu cuenta y se perderán si cierras sesión ahora.',
  delete: 'Eliminar cuenta',
  deleteTitle: '¿Eliminar tu cuenta?',
  deleteMessage:
    'Se eliminarán todas tus recetas, borradores, chats, imágenes y datos de uso, y se cerrará la sesión en todos tus teléfonos. No se puede deshacer.',
  deleteConfirm: 'Eliminar todo',
};

export const voice = {
  title: 'Atajos de voz',
  headings: { ios: 'Usa Tamarindo con Siri', android: 'Usa Tamarindo con tu asistente de voz' },
  pronunciation: 'Se pronuncia {{pronunciation}}.',
  otherNames: 'Siri también entiende «{{first}}», «{{second}}» y «{{third}}».',
  try: 'Probar',
  tryLabel: 'Probar: {{text}}',
  results: {
    open: 'Abre Mis recetas',
    startRecipe: 'Abre «Describir un plato»',
    describeDish: 'Empieza por tu antojo',
    useIngredients: 'Empieza por lo que tienes',
    importLink: 'Abre «Importar un vídeo»',
    search: 'Busca en tus recetas',
    openRecipe: 'Abre la receta',
    cookRecipe: 'La abre en el modo cocina',
  },
  notes: {
    ios: 'Siri escucha en el idioma que tenga configurado, sea cual sea el de la app.',
    android:
      'Para hacer algo más que abrir la app necesitas el Asistente de Google, y puede que no funcione con Gemini. También puedes mantener pulsado el icono de la app para empezar una receta.',
  },
};

export const privacy = {
  title: 'Uso y diagnóstico',
  switch: 'Compartir datos de uso e informes de fallos',
  topics: {
    usage: {
      title: 'Qué se comparte al activarlo',
      text: 'Qué funciones usas y dónde ha fallado la app, nunca tus recetas ni tus chats. Estos datos se vinculan a tu cuenta, solo llegan a nuestro propio servidor y se eliminan a los 90 días.',
    },
    account: {
      title: 'Qué guarda tu cuenta',
      text: 'Tu correo, tu nombre y tus ajustes, tus recetas con sus chats e imágenes, y los enlaces que importas.',
    },
    ai: {
      title: 'Qué ve el servicio de IA',
      text: 'Lo que pides y el borrador en pantalla con sus últimos mensajes. Al importar: el audio del vídeo, algunos fotogramas, su descripción y los comentarios de su autor. Nunca tu correo ni tu nombre.',
    },
    control: {
      title: 'Tú tienes el control',
      text: 'No hay anuncios ni rastreadores. Puedes exportar tus recetas o eliminar tu cuenta en Ajustes cuando quieras.',
    },
  },
};

export const about = {
  title: 'Acerca de',
  version: 'Versión {{version}}',
  licenses: 'Licencias',
  nutritionCredit:
    'Los valores nutricionales son estimados. Nuestra tabla de alimentos se contrasta con la USDA National Nutrient Database for Standard Reference, Release 28.',
};
