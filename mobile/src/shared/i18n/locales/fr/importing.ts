export const importing = {
  title: 'Importer une vidéo',
  heading: 'Une vidéo vous fait saliver\u00a0?',
  link: 'Lien Instagram',
  linkPlaceholder: 'instagram.com/reel/…',
  paste: 'Coller',
  clipboardEmpty: 'Rien à coller. Copiez d’abord le lien dans Instagram.',
  submit: 'Obtenir la recette',
  submitAgain: 'Importer à nouveau',
  alreadyImported: 'Vous avez déjà importé cette vidéo',
  openExisting: 'Ouvrir la recette',
  tryAnother: 'Essayer un autre lien',
  queued: 'Mise en place',
  offline:
    'Vous êtes hors ligne. L’import continue, et le brouillon arrivera dès votre retour en ligne.',
  canLeave: 'Vous pouvez quitter cet écran. La recette vous attendra dans Brouillons.',
  shareWaiting: 'En attente de connexion',
  shareReady: 'Prêt à importer',
  hint: {
    title: 'Ou partagez-la directement depuis Instagram',
    open: 'Ouvrez le reel',
    share: 'Touchez Partager',
    choose: 'Choisissez Tamarindo',
  },
  linkProblems: {
    no_link: 'Collez le lien d’un reel ou d’une vidéo Instagram.',
    not_https: 'Le lien doit commencer par https://.',
    other_site:
      'Ce lien ne vient pas d’Instagram. Collez celui d’un reel ou d’une publication vidéo.',
    profile: 'Ce lien mène à un profil. Ouvrez l’une de ses vidéos et copiez-en le lien.',
    story:
      'Ce lien mène à une story, qui ne peut pas être importée. Utilisez un reel ou une publication vidéo.',
    audio: 'Ce lien mène à un son. Ouvrez l’un de ses reels et copiez-en le lien.',
    not_a_post: 'Ce lien Instagram ne mène ni à un reel ni à une publication vidéo.',
  },
  stages: {
    fetching: {
      name: 'Récupération',
      heading: 'Récupération de la vidéo',
      task: 'Nous récupérons la vidéo et sa légende',
      result: 'Publication trouvée',
    },
    listening: {
      name: 'Écoute',
      heading: 'Écoute des explications',
      task: 'Nous notons ce qui est dit',
    },
    watching: {
      name: 'Visionnage',
      heading: 'Visionnage de la vidéo',
      task: 'Nous repérons les plans et le texte à l’écran',
      result: 'Vidéo visionnée',
    },
    writing: {
      name: 'Rédaction',
      heading: 'Rédaction de votre recette',
      task: 'Quantités, étapes et minuteurs',
      result: 'Votre brouillon est prêt',
    },
  },
  speech: {
    heard: 'Explications notées',
    none: 'Personne ne parle dans cette vidéo',
    failed: 'Écoute impossible cette fois-ci',
  },
  failures: {
    private: {
      reason: 'Cette publication est privée',
      advice:
        'Seules les publications publiques peuvent être importées. Si vous avez accès à la recette, décrivez plutôt le plat.',
    },
    removed: {
      reason: 'Cette publication est indisponible',
      advice:
        'Elle a peut-être été supprimée ou rendue privée. Vérifiez que le lien s’ouvre toujours dans Instagram.',
    },
    restricted: {
      reason: 'L’accès à cette publication est restreint',
      advice:
        'Instagram ne la montre qu’à certaines personnes connectées, elle ne peut donc pas être importée.',
    },
    not_a_post: {
      reason: 'Ce lien ne mène pas à une vidéo',
      advice: 'Ouvrez le reel dans Instagram, copiez son lien et réessayez.',
    },
    unreadable_video: {
      reason: 'Impossible de lire la vidéo',
      advice: 'Le fichier semble endommagé. Réessayez ou choisissez une autre vidéo.',
    },
    too_long: {
      reason: 'Cette vidéo est trop longue',
      advice: 'Vous pouvez importer des vidéos de 10 minutes maximum. Essayez-en une plus courte.',
    },
    too_large: {
      reason: 'Cette vidéo est trop lourde',
      advice: 'Le fichier dépasse la taille acceptée. Essayez une vidéo plus courte.',
    },
    no_recipe: {
      reason: 'Aucune recette trouvée',
      advice:
        'Nous n’avons trouvé aucun plat à cuisiner dans cette publication. Essayez une autre vidéo ou écrivez la recette vous-même.',
    },
    instagram_blocked: {
      reason: 'Instagram nous bloque l’accès',
      advice: 'Nos demandes sont limitées pour le moment. Réessayez dans quelques minutes.',
    },
    download_failed: {
      reason: 'La vidéo n’a pas été téléchargée',
      advice: 'La connexion à Instagram a échoué. Réessayez.',
    },
    ai_unavailable: {
      reason: 'L’assistant est indisponible',
      advice:
        'Nous avons récupéré la publication, mais n’avons pas pu rédiger la recette. Réessayez dans un instant.',
    },
    timeout: {
      reason: 'Cela a pris trop de temps',
      advice: 'L’importation a été arrêtée. Réessayez.',
    },
    server_error: {
      reason: 'L’importation a été interrompue',
      advice: 'Un problème est survenu de notre côté. Réessayez.',
    },
  },
};

export const evidence = {
  caption: { tag: 'Légende', explanation: 'L’auteur l’a écrit dans la légende ou en commentaire.' },
  heard: { tag: 'Dit à {{time}}', explanation: 'On l’entend dans la vidéo vers {{time}}.' },
  seen: { tag: 'Vu à {{time}}', explanation: 'On le voit dans la vidéo à {{time}}.' },
  estimated: {
    tag: 'Estimé',
    explanation:
      'Nous n’avons pas trouvé cette quantité dans la publication\u00a0: c’est une estimation. Goûtez au fur et à mesure.',
  },
  frame: 'La vidéo à {{time}}',
};
