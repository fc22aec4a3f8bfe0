export const common = {
  back: 'Retour',
  backToRecipes: 'Retour à Mes recettes',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  dismiss: 'Masquer',
  done: 'OK',
  loading: 'Chargement',
  next: 'Suivant',
  off: 'Désactivé',
  on: 'Activé',
  quoted: '«\u00a0{{text}}\u00a0»',
  retry: 'Réessayer',
  tooLong: 'C’est trop long\u00a0: {{limit}} caractères maximum.',
};

export const errors = {
  network: 'Impossible de joindre Tamarindo. Vérifiez votre connexion et réessayez.',
  storage_failed: 'Impossible d’enregistrer sur ce téléphone. Libérez de l’espace et réessayez.',
  draft_changed:
    'Vous avez modifié le brouillon entre-temps\u00a0: la réponse n’a pas été appliquée.',
  invalid_request: 'Cette demande n’a pas été acceptée. Vérifiez votre saisie et réessayez.',
  invalid_link: 'Ce lien ne mène pas à une vidéo Instagram.',
  invalid_code: 'Ce code est incorrect ou a expiré. Réessayez ou demandez-en un nouveau.',
  unauthorized: 'Votre session a expiré. Veuillez vous reconnecter.',
  not_found: 'Cet élément n’existe plus.',
  recipe_deleted: 'Cette recette a été supprimée.',
  payload_too_large:
    'Ce contenu est trop volumineux pour être envoyé. Raccourcissez-le et réessayez.',
  rate_limited: 'Trop de tentatives pour le moment.',
  daily_limit: 'Vous avez utilisé toutes vos demandes du jour.',
  service_limit: 'L’assistant affiche complet pour aujourd’hui.',
  recipe_limit:
    'Votre carnet est plein. Supprimez des recettes pour que les nouvelles se synchronisent.',
  import_limit:
    'Plusieurs vidéos sont déjà en cours d’importation. Attendez que l’une d’elles soit prête.',
  mail_unavailable: 'Nous n’avons pas pu envoyer l’e-mail. Réessayez dans un instant.',
  ai_unavailable: 'L’assistant est indisponible pour le moment. Réessayez dans un instant.',
  ai_timeout: 'L’assistant a mis trop de temps à répondre. Réessayez.',
  ai_refused: 'L’assistant ne peut pas répondre à cette demande. Essayez de la reformuler.',
  ai_invalid_reply: 'La recette n’a pas pu être rédigée correctement. Réessayez.',
  wishes_not_met:
    'La recette ne respectait pas votre régime ou contenait des aliments que vous évitez, nous l’avons donc écartée. Réessayez.',
  service_unavailable: 'Tamarindo ne répond pas pour le moment. Réessayez dans un instant.',
  internal_error: 'Un problème est survenu de notre côté. Réessayez.',
};

export const time = {
  hours: '{{value}} h',
  minutes: '{{value}} min',
  seconds: '{{value}} s',
  separator: ' ',
  resetsToday: 'La limite sera réinitialisée aujourd’hui à {{time}}.',
  resetsTomorrow: 'La limite sera réinitialisée demain à {{time}}.',
};

export const crash = {
  title: 'Oups, ça a débordé',
  message: 'L’app a rencontré un problème. Vos recettes et vos brouillons sont toujours là.',
};
