export const common = {
  back: 'Voltar',
  backToRecipes: 'Voltar para Minhas receitas',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  dismiss: 'Dispensar',
  done: 'Pronto',
  loading: 'Carregando',
  next: 'Próximo',
  off: 'Desativado',
  on: 'Ativado',
  quoted: '“{{text}}”',
  retry: 'Tentar de novo',
  tooLong: 'Ficou longo demais. Use no máximo {{limit}} caracteres.',
};

export const errors = {
  network: 'Não foi possível acessar o Tamarindo. Verifique sua conexão e tente de novo.',
  storage_failed: 'Não foi possível salvar neste celular. Libere espaço e tente de novo.',
  draft_changed: 'Você alterou o rascunho nesse meio-tempo, então a resposta não foi aplicada.',
  invalid_request: 'O pedido não foi aceito. Confira o que você digitou e tente de novo.',
  invalid_link: 'Esse link não é de um vídeo do Instagram.',
  invalid_code: 'O código está errado ou expirou. Tente de novo ou peça outro.',
  unauthorized: 'Sua sessão expirou. Entre novamente.',
  not_found: 'Esse conteúdo não existe mais.',
  recipe_deleted: 'Essa receita foi excluída.',
  payload_too_large: 'O conteúdo é grande demais para enviar. Encurte e tente de novo.',
  rate_limited: 'Muitas tentativas por enquanto.',
  daily_limit: 'Você já usou todos os pedidos de hoje.',
  service_limit: 'O assistente está com a agenda cheia por hoje.',
  recipe_limit: 'Seu livro de receitas está cheio. Exclua algumas para sincronizar as novas.',
  import_limit: 'Vários vídeos já estão sendo importados. Espere um deles terminar.',
  mail_unavailable: 'Não conseguimos enviar o e-mail. Tente de novo em instantes.',
  ai_unavailable: 'O assistente está indisponível no momento. Tente de novo em instantes.',
  ai_timeout: 'O assistente demorou demais para responder. Tente de novo.',
  ai_refused: 'O assistente não pode ajudar com isso. Tente com outras palavras.',
  ai_invalid_reply: 'A receita não deu certo. Tente de novo.',
  wishes_not_met:
    'A receita não seguia sua dieta ou tinha alimentos que você evita, então foi descartada. Tente de novo.',
  service_unavailable: 'O Tamarindo não está respondendo. Tente de novo em instantes.',
  internal_error: 'Algo deu errado do nosso lado. Tente de novo.',
};

export const time = {
  hours: '{{value}} h',
  minutes: '{{value}} min',
  seconds: '{{value}} s',
  separator: ' ',
  resetsToday: 'O limite será renovado hoje às {{time}}.',
  resetsTomorrow: 'O limite será renovado amanhã às {{time}}.',
};

export const crash = {
  title: 'Ops, algo desandou',
  message: 'O app teve um problema. Suas receitas e rascunhos continuam aqui.',
};
