export const signIn = {
  tagline:
    'Repérez, partagez, cuisinez. Chaque reel de cuisine devient une recette facile à suivre.',
  email: 'E-mail',
  emailPlaceholder: 'vous@example.com',
  invalidEmail: 'Saisissez une adresse e-mail, comme vous@example.com.',
  submit: 'Se connecter',
  codeHint: 'Vous recevrez un code à 6 chiffres par e-mail. Pas de mot de passe.',
  aiConsent:
    'En vous connectant, vous acceptez que vos demandes et les vidéos importées soient envoyées à un service d’IA externe.',
  openIntro: 'Voir comment ça marche',
  checkEmail: 'Consultez vos e-mails',
  codeSent: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
  code: 'Code à 6 chiffres',
  incompleteCode: 'Saisissez les 6 chiffres reçus par e-mail.',
  wrongCode: 'Vérifiez les chiffres et utilisez le code du dernier e-mail.',
  verify: 'Continuer',
  resend: 'Renvoyer le code',
  codeResent: 'Un nouveau code est en route.',
  changeEmail: 'Changer d’e-mail',
};

export const intro = {
  skip: 'Passer',
  start: 'Commencer',
  share: {
    title: 'Partagez un reel, recevez la recette',
    message:
      'Tamarindo écoute, regarde, prend des notes et vous montre d’où vient chaque quantité.',
  },
  chat: {
    title: 'Décrivez un plat, adaptez-le à votre goût',
    message:
      'Partez d’une envie ou de vos restes. Demandez une version végétarienne, moins épicée ou en double quantité.',
  },
  cook: {
    title: 'Cuisinez pas à pas',
    message:
      'De gros caractères, les bonnes quantités et des minuteurs qui sonnent même quand l’app est fermée.',
  },
};

export const settings = {
  title: 'Réglages',
  theme: 'Thème',
  themes: { fresh: 'Frais', warm: 'Chaud', mono: 'Mono', ocean: 'Océan' },
  mode: 'Clair ou sombre',
  modes: { light: 'Clair', dark: 'Sombre', system: 'Système' },
  language: 'Langue',
  notifications: 'Notifications',
  notificationStates: {
    granted: 'Autorisées',
    denied: 'Désactivées',
    undetermined: 'À configurer',
    inexact: 'Retard possible',
  },
  export: 'Exporter mes recettes',
};

export const account = {
  title: 'Compte',
  displayName: 'Nom affiché',
  signedInAs: 'Session ouverte avec {{email}}',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter\u00a0?',
  signOutMessage:
    'Vos recettes restent dans votre compte. Elles seront retirées de ce téléphone, tout comme vos minuteurs.',
  unsyncedChanges_one:
    '{{count}} modification n’est pas encore synchronisée avec votre compte et sera perdue si vous vous déconnectez maintenant.',
  unsyncedChanges_other:
    '{{count}} modifications ne sont pas encore synchronisées avec votre compte et seront perdues si vous vous déconnectez maintenant.',
  delete: 'Supprimer le compte',
  deleteTitle: 'Supprimer votre compte\u00a0?',
  deleteMessage:
    'Vos recettes, brouillons, discussions, images et données d’utilisation seront tous supprimés, et tous vos téléphones seront déconnectés. Cette action est irréversible.',
  deleteConfirm: 'Tout supprimer',
};

export const voice = {
  title: 'Raccourcis vocaux',
  headings: {
    ios: 'Utilisez Tamarindo avec Siri',
    android: 'Utilisez Tamarindo avec votre assistant vocal',
  },
  pronunciation: 'Se prononce {{pronunciation}}.',
  otherNames:
    'Siri comprend aussi «\u00a0{{first}}\u00a0», «\u00a0{{second}}\u00a0» et «\u00a0{{third}}\u00a0».',
  try: 'Tester',
  tryLabel: 'Tester\u00a0: {{text}}',
  results: {
    open: 'Ouvre Mes recettes',
    startRecipe: 'Ouvre «\u00a0Décrire un plat\u00a0»',
    describeDish: 'Part de votre envie',
    useIngredients: 'Part de ce que vous avez',
    importLink: 'Ouvre «\u00a0Importer une vidéo\u00a0»',
    search: 'Cherche dans vos recettes',
    openRecipe: 'Ouvre la recette',
    cookRecipe: 'L’ouvre en mode cuisine',
  },
  notes: {
    ios: 'Siri écoute dans la langue définie dans ses réglages, quelle que soit celle de l’app.',
    android:
      'Pour faire plus qu’ouvrir l’app, il faut l’Assistant Google, et cela peut ne pas fonctionner avec Gemini. Vous pouvez aussi appuyer de manière prolongée sur l’icône de l’app pour commencer une recette.',
  },
};

export const privacy = {
  title: 'Utilisation et diagnostic',
  switch: 'Partager les données d’utilisation et les rapports de plantage',
  topics: {
    usage: {
      title: 'Ce que cette option partage',
      text: 'Les fonctions que vous utilisez et l’endroit où l’app a planté, jamais vos recettes ni vos discussions. Ces données sont liées à votre compte, envoyées uniquement à notre propre serveur et supprimées après 90 jours.',
    },
    account: {
      title: 'Ce que contient votre compte',
      text: 'Votre adresse e-mail, votre nom et vos réglages, vos recettes avec leurs discussions et leurs images, et les liens que vous importez.',
    },
    ai: {
      title: 'Ce que voit le service d’IA',
      text: 'Vos demandes, ainsi que le brouillon affiché et ses derniers messages. Pour une importation\u00a0: le son de la vidéo, quelques images, sa légende et les commentaires de son auteur. Jamais votre adresse e-mail ni votre nom.',
    },
    control: {
      title: 'Vous gardez la main',
      text: 'Ni publicité ni traceurs. Vous pouvez exporter vos recettes ou supprimer votre compte à tout moment dans Réglages.',
    },
  },
};

export const about = {
  title: 'À propos',
  version: 'Version {{version}}',
  licenses: 'Licences',
  nutritionCredit:
    'Les valeurs nutritionnelles sont des estimations. Notre table des aliments est vérifiée d’après la base USDA National Nutrient Database for Standard Reference, Release 28.',
};
