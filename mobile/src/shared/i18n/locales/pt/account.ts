export const signIn = {
  tagline:
    'Viu, compartilhou, cozinhou. Qualquer reel de culinária vira uma receita fácil de seguir.',
  email: 'E-mail',
  emailPlaceholder: 'voce@example.com',
  invalidEmail: 'Digite um endereço de e-mail, como voce@example.com.',
  submit: 'Entrar',
  codeHint: 'Vamos enviar um código de 6 dígitos por e-mail. Sem senha.',
  aiConsent:
    'Ao entrar, você concorda que seus pedidos e os vídeos importados sejam enviados a um serviço de IA externo.',
  openIntro: 'Veja como funciona',
  checkEmail: 'Confira seu e-mail',
  codeSent: 'Enviamos um código para {{email}}. Ele vale por 10 minutos.',
  code: 'Código de 6 dígitos',
  incompleteCode: 'Digite os 6 dígitos que estão no e-mail.',
  wrongCode: 'Confira os dígitos e use o código do e-mail mais recente.',
  verify: 'Continuar',
  resend: 'Reenviar código',
  codeResent: 'Um novo código está a caminho.',
  changeEmail: 'Trocar e-mail',
};

export const intro = {
  skip: 'Pular',
  start: 'Começar',
  share: {
    title: 'Compartilhe um reel, receba a receita',
    message: 'O Tamarindo ouve, assiste, anota tudo e mostra de onde veio cada quantidade.',
  },
  chat: {
    title: 'Descreva um prato e deixe do seu jeito',
    message:
      'Comece por uma vontade ou pelas sobras. Peça uma versão vegetariana, em dobro ou menos picante.',
  },
  cook: {
    title: 'Cozinhe passo a passo',
    message: 'Letras grandes, as quantidades certas e timers que tocam mesmo com o app fechado.',
  },
};

export const settings = {
  title: 'Configurações',
  theme: 'Tema',
  themes: { fresh: 'Fresco', warm: 'Quente', mono: 'Mono', ocean: 'Oceano' },
  mode: 'Claro ou escuro',
  modes: { light: 'Claro', dark: 'Escuro', system: 'Sistema' },
  language: 'Idioma',
  notifications: 'Notificações',
  notificationStates: {
    granted: 'Permitidas',
    denied: 'Desativadas',
    undetermined: 'Falta configurar',
    inexact: 'Podem atrasar',
  },
  export: 'Exportar minhas receitas',
};

export const account = {
  title: 'Conta',
  displayName: 'Nome de exibição',
  signedInAs: 'Você entrou como {{email}}',
  signOut: 'Sair',
  signOutTitle: 'Sair da conta?',
  signOutMessage:
    'Suas receitas estão seguras na sua conta. Elas e seus timers serão removidos deste celular.',
  unsyncedChanges_one:
    '{{count}} alteração ainda não foi sincronizada com sua conta e será perdida se você sair agora.',
  unsyncedChanges_other:
    '{{count}} alterações ainda não foram sincronizadas com sua conta e serão perdidas se você sair agora.',
  delete: 'Excluir conta',
  deleteTitle: 'Excluir sua conta?',
  deleteMessage:
    'Suas receitas, rascunhos, conversas, imagens e dados de uso serão todos excluídos, e todos os celulares serão desconectados. Não é possível desfazer.',
  deleteConfirm: 'Excluir tudo',
};

export const voice = {
  title: 'Atalhos de voz',
  headings: {
    ios: 'Use o Tamarindo com a Siri',
    android: 'Use o Tamarindo com seu assistente de voz',
  },
  pronunciation: 'A pronúncia é {{pronunciation}}.',
  otherNames: 'A Siri também entende “{{first}}”, “{{second}}” e “{{third}}”.',
  try: 'Testar',
  tryLabel: 'Testar: {{text}}',
  results: {
    open: 'Abre Minhas receitas',
    startRecipe: 'Abre “Descrever um prato”',
    describeDish: 'Começa pelo que você quer comer',
    useIngredients: 'Começa pelo que você tem',
    importLink: 'Abre “Importar um vídeo”',
    search: 'Busca nas suas receitas',
    openRecipe: 'Abre a receita',
    cookRecipe: 'Abre no modo cozinha',
  },
  notes: {
    ios: 'A Siri ouve no idioma definido nos ajustes dela, seja qual for o idioma do app.',
    android:
      'Para fazer mais do que abrir o app, é preciso o Google Assistente, e pode não funcionar com o Gemini. Você também pode tocar no ícone do app e mantê-lo pressionado para começar uma receita.',
  },
};

export const privacy = {
  title: 'Uso e diagnóstico',
  switch: 'Compartilhar dados de uso e relatórios de falhas',
  topics: {
    usage: {
      title: 'O que esta opção compartilha',
      text: 'Quais recursos você usa e onde o app falhou, nunca suas receitas ou conversas. Os dados ficam vinculados à sua conta, vão apenas para o nosso próprio servidor e são excluídos após 90 dias.',
    },
    account: {
      title: 'O que sua conta guarda',
      text: 'Seu e-mail, nome e configurações, suas receitas com as conversas e imagens, e os links que você importa.',
    },
    ai: {
      title: 'O que o serviço de IA vê',
      text: 'O que você pede e o rascunho na tela, com as mensagens recentes. Em uma importação: o áudio do vídeo, alguns quadros, a legenda e os comentários de quem publicou. Nunca seu e-mail ou nome.',
    },
    control: {
      title: 'Você no controle',
      text: 'Não há anúncios nem rastreadores. Você pode exportar suas receitas ou excluir sua conta em Configurações quando quiser.',
    },
  },
};

export const about = {
  title: 'Sobre',
  version: 'Versão {{version}}',
  licenses: 'Licenças',
  nutritionCredit:
    'Os valores nutricionais são estimativas. Nossa tabela de alimentos é conferida com a base USDA National Nutrient Database for Standard Reference, Release 28.',
};
