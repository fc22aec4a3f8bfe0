export const create = {
  newRecipe: 'New recipe',
  actions: {
    import: { title: 'Paste link', hint: 'From an Instagram video' },
    describe: { title: 'Describe a dish', hint: 'Say what you are craving' },
    ingredients: { title: 'Use my ingredients', hint: 'Cook with what you have' },
  },
  submit: 'Write my recipe',
  writeMyself: 'Write it myself',
  requestsLeft: '{{remaining}} of {{limit}} requests left today',
  offline: 'You are offline. Importing and the assistant need a connection.',
};

export const describe = {
  heading: 'What do you feel like?',
  placeholder: 'A creamy lemon pasta that my kids will eat, no nuts',
  emptyPrompt: 'Say what you would like to cook.',
  ideas: 'Need an idea?',
};

export const pantry = {
  heading: 'What do you have?',
  placeholder: 'eggs, spinach, feta',
  hint: 'Type or paste a list. We assume only basics like salt, pepper and oil, and mark anything else you would need.',
  add: 'Add to the list',
  remove: 'Remove {{name}}',
  emptyList: 'Add at least one ingredient.',
  tooMany: 'That is too many. Use {{limit}} ingredients at most.',
  itemTooLong: 'One item is longer than {{limit}} characters. Put commas between ingredients.',
};

export const wishes = {
  diet: 'Diet',
  diets: {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    'gluten-free': 'Gluten-free',
    'dairy-free': 'Dairy-free',
    'nut-free': 'Nut-free',
  },
  readyIn: 'Ready in',
  anyServings: 'Any',
};

export const editor = {
  title: 'Draft',
  untitled: 'My recipe',
  preview: 'Draft preview',
  expand: 'Expand preview',
  collapse: 'Collapse preview',
  editHint: 'Opens it for editing',
  saving: 'Saving…',
  autosaved: 'Autosaved',
  save: 'Save to cookbook',
  replaceTitle: 'Replace the newer version?',
  replaceMessage:
    'The saved recipe was changed after you started this draft. Saving replaces those changes.',
  replaceConfirm: 'Replace it',
  unsavedChanges: 'Unsaved changes',
  undo: 'Undo last change',
  discard: 'Discard',
  discardTitle: 'Discard this draft?',
  discardMessage: 'The draft and its chat will be deleted.',
  discardEditMessage: 'Your changes will be dropped. The saved recipe stays as it is.',
  discardConfirm: 'Discard draft',
  add: { ingredients: 'Add ingredient', steps: 'Add step' },
  changes: { added: 'Added', removed: 'Removed', changed: 'Changed' },
  toBuy: 'To buy',
};

export const chat = {
  thread: 'Chat',
  message: 'Message',
  placeholder: 'Ask for a change…',
  placeholderWithoutDraft: 'Ask for a recipe…',
  send: 'Send',
  greeting: 'Tell me what to change, or tap any line to edit it yourself.',
  thinking: 'Thinking…',
  writing: 'Writing the recipe…',
  stillWriting: 'Still writing. Your recipe will be waiting in Drafts.',
  notWritten: 'The recipe was not written',
  slow: 'This is taking longer than usual.',
  undone: 'The last change was undone.',
  showEarlier: 'Show earlier messages',
  keepQuestion: 'Keep this draft?',
  nextEitherWay: '“{{title}}” comes next either way.',
  keepDraft: 'Keep draft',
};

export const forms = {
  editDetails: 'Edit details',
  editIngredient: 'Edit ingredient',
  editStep: 'Edit step',
  title: 'Title',
  prepMinutes: 'Prep (min)',
  cookMinutes: 'Cook (min)',
  scaleAmounts: 'Scale the amounts',
  name: 'Ingredient',
  amount: 'Amount',
  unit: 'Unit',
  note: 'Note',
  instruction: 'What to do',
  timerMinutes: 'Timer (min)',
  stepIngredients: 'Ingredients in this step',
  removeIngredient: 'Remove ingredient',
  removeStep: 'Remove step',
  required: 'This cannot be empty.',
  numberProblems: {
    not_a_number: 'Enter a number, like 2, 1.5 or 1 1/2.',
    ambiguous: 'This could mean two numbers. Write it like 1500 or 1.5.',
    out_of_range: 'That number is too small or too large.',
  },
};
