export const create = {
  newRecipe: 'Nova receita',
  actions: {
    import: { title: 'Colar link', hint: 'De um vídeo do Instagram' },
    describe: { title: 'Descrever um prato', hint: 'Conte o que você quer comer' },
    ingredients: { title: 'Usar o que tenho', hint: 'Cozinhe com seus ingredientes' },
  },
  submit: 'Criar minha receita',
  writeMyself: 'Escrever do zero',
  requestsLeft: 'Pedidos restantes hoje: {{remaining}} de {{limit}}',
  offline: 'Você está offline. É preciso ter conexão para importar e usar o assistente.',
};

export const describe = {
  heading: 'Está com vontade de quê?',
  placeholder: 'Um macarrão cremoso com limão que meus filhos comam, sem castanhas',
  emptyPrompt: 'Conte o que você quer cozinhar.',
  ideas: 'Quer uma ideia?',
};

export const pantry = {
  heading: 'O que você tem em casa?',
  placeholder: 'ovos, espinafre, queijo feta',
  hint: 'Digite ou cole uma lista. Só contamos com o básico, como sal, pimenta e óleo, e marcamos tudo o que faltar.',
  add: 'Adicionar à lista',
  remove: 'Remover {{name}}',
  emptyList: 'Adicione pelo menos um ingrediente.',
  tooMany: 'São muitos itens. Use no máximo {{limit}} ingredientes.',
  itemTooLong: 'Um ingrediente tem mais de {{limit}} caracteres. Separe os itens com vírgulas.',
};

export const wishes = {
  diet: 'Dieta',
  diets: {
    vegetarian: 'Vegetariana',
    vegan: 'Vegana',
    'gluten-free': 'Sem glúten',
    'dairy-free': 'Sem laticínios',
    'nut-free': 'Sem castanhas e nozes',
  },
  readyIn: 'Pronta em',
  anyServings: 'Livre',
};

export const editor = {
  title: 'Rascunho',
  untitled: 'Minha receita',
  preview: 'Prévia do rascunho',
  expand: 'Expandir prévia',
  collapse: 'Recolher prévia',
  editHint: 'Abre para edição',
  saving: 'Salvando…',
  autosaved: 'Salvo',
  save: 'Salvar receita',
  replaceTitle: 'Substituir a versão mais recente?',
  replaceMessage:
    'A receita salva mudou depois que você começou este rascunho. Salvar substitui essas alterações.',
  replaceConfirm: 'Substituir',
  unsavedChanges: 'Alterações não salvas',
  undo: 'Desfazer última alteração',
  discard: 'Descartar',
  discardTitle: 'Descartar este rascunho?',
  discardMessage: 'O rascunho e a conversa dele serão excluídos.',
  discardEditMessage: 'Suas alterações serão perdidas. A receita salva continua como está.',
  discardConfirm: 'Descartar rascunho',
  add: { ingredients: 'Adicionar ingrediente', steps: 'Adicionar passo' },
  changes: { added: 'Novo', removed: 'Removido', changed: 'Alterado' },
  toBuy: 'Comprar',
};

export const chat = {
  thread: 'Conversa',
  message: 'Mensagem',
  placeholder: 'Peça uma mudança…',
  placeholderWithoutDraft: 'Peça uma receita…',
  send: 'Enviar',
  greeting: 'Diga o que devo mudar ou toque em qualquer linha para editar.',
  thinking: 'Pensando…',
  writing: 'Escrevendo a receita…',
  stillWriting: 'Ainda estamos escrevendo. A receita vai ficar em Rascunhos.',
  notWritten: 'Não foi possível escrever a receita',
  slow: 'Está demorando mais que o normal.',
  undone: 'A última alteração foi desfeita.',
  showEarlier: 'Ver mensagens anteriores',
  keepQuestion: 'Manter este rascunho?',
  nextEitherWay: 'De qualquer forma, a próxima receita é “{{title}}”.',
  keepDraft: 'Manter',
};

export const forms = {
  editDetails: 'Editar detalhes',
  editIngredient: 'Editar ingrediente',
  editStep: 'Editar passo',
  title: 'Título',
  prepMinutes: 'Preparo (min)',
  cookMinutes: 'Cozimento (min)',
  scaleAmounts: 'Ajustar as quantidades',
  name: 'Ingrediente',
  amount: 'Quantidade',
  unit: 'Unidade',
  note: 'Observação',
  instruction: 'O que fazer',
  timerMinutes: 'Timer (min)',
  stepIngredients: 'Ingredientes deste passo',
  removeIngredient: 'Remover ingrediente',
  removeStep: 'Remover passo',
  required: 'Este campo não pode ficar vazio.',
  numberProblems: {
    not_a_number: 'Digite um número, como 2 ou 1,5 ou 1 1/2.',
    ambiguous: 'Esse número pode ser lido de dois jeitos. Escreva como 1500 ou 1,5.',
    out_of_range: 'Esse número é pequeno ou grande demais.',
  },
};
