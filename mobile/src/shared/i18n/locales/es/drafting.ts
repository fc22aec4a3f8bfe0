export const create = {
  newRecipe: 'Nueva receta',
  actions: {
    import: { title: 'Pegar enlace', hint: 'De un vídeo de Instagram' },
    describe: { title: 'Describir un plato', hint: 'Cuéntanos tu antojo' },
    ingredients: { title: 'Usar lo que tengo', hint: 'Cocina con tus ingredientes' },
  },
  submit: 'Crear mi receta',
  writeMyself: 'Escribirla yo',
  requestsLeft: 'Solicitudes restantes hoy: {{remaining}} de {{limit}}',
  offline: 'No tienes conexión. La necesitas para importar y usar el asistente.',
};

export const describe = {
  heading: '¿Qué te apetece?',
  placeholder: 'Una pasta cremosa al limón que les guste a mis hijos, sin frutos secos',
  emptyPrompt: 'Escribe qué quieres cocinar.',
  ideas: '¿Necesitas ideas?',
};

export const pantry = {
  heading: '¿Qué tienes en casa?',
  placeholder: 'huevos, espinacas, feta',
  hint: 'Escribe o pega una lista. Solo damos por hecho que tienes lo básico, como sal, pimienta y aceite, y marcamos todo lo que te falte.',
  add: 'Añadir a la lista',
  remove: 'Quitar {{name}}',
  emptyList: 'Añade al menos un ingrediente.',
  tooMany: 'Son demasiados. Usa {{limit}} ingredientes como máximo.',
  itemTooLong: 'Un ingrediente tiene más de {{limit}} caracteres. Sepáralos con comas.',
};

export const wishes = {
  diet: 'Dieta',
  diets: {
    vegetarian: 'Vegetariana',
    vegan: 'Vegana',
    'gluten-free': 'Sin gluten',
    'dairy-free': 'Sin lácteos',
    'nut-free': 'Sin frutos secos',
  },
  readyIn: 'Lista en',
  anyServings: 'Da igual',
};

export const editor = {
  title: 'Borrador',
  untitled: 'Mi receta',
  preview: 'Vista previa del borrador',
  expand: 'Ampliar vista previa',
  collapse: 'Reducir vista previa',
  editHint: 'Se abre para editar',
  saving: 'Guardando…',
  autosaved: 'Guardado',
  save: 'Guardar receta',
  replaceTitle: '¿Reemplazar la versión más reciente?',
  replaceMessage:
    'La receta guardada cambió después de que empezaras este borrador. Al guardar se reemplazarán esos cambios.',
  replaceConfirm: 'Reemplazar',
  unsavedChanges: 'Cambios sin guardar',
  undo: 'Deshacer último cambio',
  discard: 'Descartar',
  discardTitle: '¿Descartar este borrador?',
  discardMessage: 'Se eliminarán el borrador y su chat.',
  discardEditMessage: 'Se perderán tus cambios. La receta guardada se queda como está.',
  discardConfirm: 'Descartar borrador',
  add: { ingredients: 'Añadir ingrediente', steps: 'Añadir paso' },
  changes: { added: 'Añadido', removed: 'Quitado', changed: 'Cambiado' },
  toBuy: 'Por comprar',
};

export const chat = {
  thread: 'Chat',
  message: 'Mensaje',
  placeholder: 'Pide un cambio…',
  placeholderWithoutDraft: 'Pide una receta…',
  send: 'Enviar',
  greeting: 'Dime qué cambio o toca cualquier línea para editarla tú.',
  thinking: 'Pensando…',
  writing: 'Escribiendo la receta…',
  stillWriting: 'Seguimos escribiendo. La receta te esperará en Borradores.',
  notWritten: 'No se pudo escribir la receta',
  slow: 'Está tardando más de lo normal.',
  undone: 'Se ha deshecho el último cambio.',
  showEarlier: 'Ver mensajes anteriores',
  keepQuestion: '¿Conservar este borrador?',
  nextEitherWay: 'Elijas lo que elijas, seguimos con «{{title}}».',
  keepDraft: 'Conservar',
};

export const forms = {
  editDetails: 'Editar detalles',
  editIngredient: 'Editar ingrediente',
  editStep: 'Editar paso',
  title: 'Título',
  prepMinutes: 'Preparación (min)',
  cookMinutes: 'Cocción (min)',
  scaleAmounts: 'Ajustar las cantidades',
  name: 'Ingrediente',
  amount: 'Cantidad',
  unit: 'Unidad',
  note: 'Nota',
  instruction: 'Qué hay que hacer',
  timerMinutes: 'Temporizador (min)',
  stepIngredients: 'Ingredientes de este paso',
  removeIngredient: 'Quitar ingrediente',
  removeStep: 'Quitar paso',
  required: 'Este campo no puede quedar vacío.',
  numberProblems: {
    not_a_number: 'Escribe un número, como 2 o 1,5 o 1 1/2.',
    ambiguous: 'Este número se puede leer de dos formas. Escríbelo como 1500 o 1,5.',
    out_of_range: 'Ese número es demasiado pequeño o demasiado grande.',
  },
};
