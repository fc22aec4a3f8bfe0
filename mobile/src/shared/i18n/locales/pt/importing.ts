export const importing = {
  title: 'Importar um vídeo',
  heading: 'Achou algo gostoso?',
  link: 'Link do Instagram',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: 'Colar',
  clipboardEmpty: 'Não há nada para colar. Copie o link no Instagram primeiro.',
  submit: 'Obter a receita',
  submitAgain: 'Importar de novo',
  alreadyImported: 'Você já importou este vídeo',
  openExisting: 'Abrir a receita',
  tryAnother: 'Tentar outro link',
  queued: 'Preparando tudo',
  offline: 'Você está offline. A importação continua, e o rascunho chega quando a conexão voltar.',
  canLeave: 'Pode sair desta tela. A receita vai ficar em Rascunhos.',
  shareWaiting: 'Aguardando conexão',
  shareReady: 'Pronto para importar',
  hint: {
    title: 'Ou compartilhe direto do Instagram',
    open: 'Abra o reel',
    share: 'Toque em Compartilhar',
    choose: 'Escolha Tamarindo',
  },
  linkProblems: {
    no_link: 'Cole o link de um reel ou vídeo do Instagram.',
    not_https: 'O link deve começar com https://.',
    other_site: 'Esse link não é do Instagram. Cole o link de um reel ou post com vídeo.',
    profile: 'Esse link é de um perfil. Abra um dos vídeos e copie o link dele.',
    story: 'Esse link é de um story, que não pode ser importado. Use um reel ou post com vídeo.',
    audio: 'Esse link é de um áudio. Abra um dos reels e copie o link dele.',
    not_a_post: 'Esse link do Instagram não é de um reel nem de um post com vídeo.',
  },
  stages: {
    fetching: {
      name: 'Baixando',
      heading: 'Baixando o vídeo',
      task: 'Buscando o vídeo e a legenda',
      result: 'Post encontrado',
    },
    listening: { name: 'Ouvindo', heading: 'Ouvindo a explicação', task: 'Anotando o que é dito' },
    watching: {
      name: 'Assistindo',
      heading: 'Assistindo ao vídeo',
      task: 'Procurando cenas e textos na tela',
      result: 'Vídeo analisado',
    },
    writing: {
      name: 'Escrevendo',
      heading: 'Escrevendo sua receita',
      task: 'Quantidades, passos e timers',
      result: 'Seu rascunho está pronto',
    },
  },
  speech: {
    heard: 'Explicação anotada',
    none: 'Ninguém fala neste vídeo',
    failed: 'Não deu para ouvir desta vez',
  },
  failures: {
    private: {
      reason: 'Este post é privado',
      advice:
        'Só é possível importar posts públicos. Se você consegue ver a receita, experimente descrever o prato.',
    },
    removed: {
      reason: 'Este post está indisponível',
      advice:
        'Ele pode ter sido removido ou ter ficado privado. Confira se o link ainda abre no Instagram.',
    },
    restricted: {
      reason: 'Este post é restrito',
      advice:
        'O Instagram só o mostra para algumas pessoas conectadas, então não é possível importá-lo.',
    },
    not_a_post: {
      reason: 'Este link não é de um vídeo',
      advice: 'Abra o reel no Instagram, copie o link e tente de novo.',
    },
    unreadable_video: {
      reason: 'Não foi possível reproduzir o vídeo',
      advice: 'O arquivo parece estar corrompido. Tente de novo ou use outro vídeo.',
    },
    too_long: {
      reason: 'Este vídeo é longo demais',
      advice: 'É possível importar vídeos de até 10 minutos. Tente um mais curto.',
    },
    too_large: {
      reason: 'Este vídeo é pesado demais',
      advice: 'O arquivo passa do tamanho que aceitamos. Tente um vídeo mais curto.',
    },
    no_recipe: {
      reason: 'Nenhuma receita encontrada',
      advice:
        'Não achamos nenhum prato para preparar neste post. Tente outro vídeo ou escreva a receita do zero.',
    },
    instagram_blocked: {
      reason: 'O Instagram não nos deixou entrar',
      advice: 'Ele está limitando nossos acessos agora. Tente de novo em alguns minutos.',
    },
    download_failed: {
      reason: 'O vídeo não foi baixado',
      advice: 'A conexão com o Instagram falhou. Tente de novo.',
    },
    ai_unavailable: {
      reason: 'O assistente está indisponível',
      advice:
        'Encontramos o post, mas não conseguimos escrever a receita. Tente de novo em instantes.',
    },
    timeout: { reason: 'Demorou demais', advice: 'A importação foi encerrada. Tente de novo.' },
    server_error: {
      reason: 'A importação foi interrompida',
      advice: 'Algo deu errado do nosso lado. Tente de novo.',
    },
  },
};

export const evidence = {
  caption: {
    tag: 'Legenda',
    explanation: 'Quem publicou escreveu isso na legenda ou em um comentário.',
  },
  heard: { tag: 'Dito {{time}}', explanation: 'Isso é dito no vídeo por volta de {{time}}.' },
  seen: { tag: 'Visto {{time}}', explanation: 'O vídeo mostra isso em {{time}}.' },
  estimated: {
    tag: 'Estimado',
    explanation:
      'Não achamos esta quantidade no post, então fizemos uma estimativa. Vá provando durante o preparo.',
  },
  frame: 'O vídeo em {{time}}',
};
