export const create = {
  newRecipe: 'Nouvelle recette',
  actions: {
    import: { title: 'Coller un lien', hint: 'À partir d’une vidéo Instagram' },
    describe: { title: 'Décrire un plat', hint: 'Dites ce qui vous fait envie' },
    ingredients: { title: 'Avec ce que j’ai', hint: 'Cuisinez avec vos ingrédients' },
  },
  submit: 'Créer ma recette',
  writeMyself: 'L’écrire moi-même',
  requestsLeft: 'Demandes restantes aujourd’hui\u00a0: {{remaining}} sur {{limit}}',
  offline: 'Vous êtes hors ligne. L’importation et l’assistant nécessitent une connexion.',
};

export const describe = {
  heading: 'De quoi avez-vous envie\u00a0?',
  placeholder: 'Des pâtes crémeuses au citron qui plairont à mes enfants, sans fruits à coque',
  emptyPrompt: 'Dites ce que vous voulez cuisiner.',
  ideas: 'Besoin d’une idée\u00a0?',
};

export const pantry = {
  heading: 'Qu’avez-vous sous la main\u00a0?',
  placeholder: 'œufs, épinards, feta',
  hint: 'Saisissez ou collez une liste. Nous supposons seulement que vous avez les basiques, comme le sel, le poivre et l’huile, et signalons tout ce qui manque.',
  add: 'Ajouter à la liste',
  remove: 'Retirer {{name}}',
  emptyList: 'Ajoutez au moins un ingrédient.',
  tooMany: 'C’est trop\u00a0: {{limit}} ingrédients maximum.',
  itemTooLong: 'Un ingrédient dépasse {{limit}} caractères. Séparez-les par des virgules.',
};

export const wishes = {
  diet: 'Régime',
  diets: {
    vegetarian: 'Végétarien',
    vegan: 'Végan',
    'gluten-free': 'Sans gluten',
    'dairy-free': 'Sans produits laitiers',
    'nut-free': 'Sans fruits à coque',
  },
  readyIn: 'Prêt en',
  anyServings: 'Libre',
};

export const editor = {
  title: 'Brouillon',
  untitled: 'Ma recette',
  preview: 'Aperçu du brouillon',
  expand: 'Agrandir l’aperçu',
  collapse: 'Réduire l’aperçu',
  editHint: 'Ouvre l’élément pour le modifier',
  saving: 'Sauvegarde…',
  autosaved: 'Sauvegardé',
  save: 'Enregistrer',
  replaceTitle: 'Remplacer la version plus récente\u00a0?',
  replaceMessage:
    'La recette enregistrée a été modifiée depuis la création de ce brouillon. Enregistrer remplacera ces modifications.',
  replaceConfirm: 'Remplacer',
  unsavedChanges: 'Non enregistré',
  undo: 'Annuler la dernière modification',
  discard: 'Abandonner',
  discardTitle: 'Abandonner ce brouillon\u00a0?',
  discardMessage: 'Le brouillon et sa discussion seront supprimés.',
  discardEditMessage:
    'Vos modifications seront perdues. La recette enregistrée reste telle quelle.',
  discardConfirm: 'Abandonner le brouillon',
  add: { ingredients: 'Ajouter un ingrédient', steps: 'Ajouter une étape' },
  changes: { added: 'Ajouté', removed: 'Retiré', changed: 'Modifié' },
  toBuy: 'À acheter',
};

export const chat = {
  thread: 'Discussion',
  message: 'Message',
  placeholder: 'Demandez un changement…',
  placeholderWithoutDraft: 'Demandez une recette…',
  send: 'Envoyer',
  greeting: 'Dites-moi quoi changer, ou touchez une ligne pour la modifier vous-même.',
  thinking: 'Je réfléchis…',
  writing: 'J’écris la recette…',
  stillWriting: 'La rédaction continue. La recette vous attendra dans Brouillons.',
  notWritten: 'La recette n’a pas pu être écrite',
  slow: 'C’est plus long que d’habitude.',
  undone: 'La dernière modification a été annulée.',
  showEarlier: 'Voir les messages précédents',
  keepQuestion: 'Garder ce brouillon\u00a0?',
  nextEitherWay: 'Dans les deux cas, on passe ensuite à «\u00a0{{title}}\u00a0».',
  keepDraft: 'Garder',
};

export const forms = {
  editDetails: 'Modifier les détails',
  editIngredient: 'Modifier l’ingrédient',
  editStep: 'Modifier l’étape',
  title: 'Titre',
  prepMinutes: 'Préparation (min)',
  cookMinutes: 'Cuisson (min)',
  scaleAmounts: 'Adapter les quantités',
  name: 'Ingrédient',
  amount: 'Quantité',
  unit: 'Unité',
  note: 'Note',
  instruction: 'Instructions',
  timerMinutes: 'Minuteur (min)',
  stepIngredients: 'Ingrédients de cette étape',
  removeIngredient: 'Retirer l’ingrédient',
  removeStep: 'Retirer l’étape',
  required: 'Ce champ ne peut pas être vide.',
  numberProblems: {
    not_a_number: 'Saisissez un nombre, comme 2 ou 1,5 ou 1 1/2.',
    ambiguous: 'Ce nombre peut se lire de deux façons. Écrivez par exemple 1500 ou 1,5.',
    out_of_range: 'Ce nombre est trop petit ou trop grand.',
  },
};
