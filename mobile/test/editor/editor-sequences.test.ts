import fc from 'fast-check';

import { buildRecipe } from '../../../test/support/recipe-builder';
import { openEditorOn } from './editor-harness';

jest.useFakeTimers();

// The model: `saved` maps an id to its title, and `drafts` maps an id to its titles, oldest first.

function recordEdit({ drafts }, draft, title) {
  drafts.set(draft.id, [...(drafts.get(draft.id) ?? [draft.title]), title]);
}

async function reopenEditor(editor, model, recipeIndex) {
  const { id, originalId, title } = editor.draft;
  if (model.saved.get(originalId) === title) model.drafts.delete(id);
  await editor.session.leave();
  const recipeIds = [...model.saved.keys(), ...model.drafts.keys()];
  await editor.openEditor(recipeIds[recipeIndex % recipeIds.length]);
}

async function requestNewRecipe(editor, model, title, choice) {
  const { id, originalId, title: oldTitle } = editor.draft;
  const hasUnsavedChanges = model.saved.get(originalId) !== oldTitle;
  await editor.sendMessage().replyWithNewRecipe(title);
  expect(editor.state.nextDraft !== null).toBe(hasUnsavedChanges);

  editor.session.openNextDraft(choice);
  expect(editor.draft.title).toBe(title);
  if (choice === 'discard' || !hasUnsavedChanges) model.drafts.delete(id);
  model.drafts.set(editor.draft.id, [title]);
}

const COMMANDS = {
  async chat(editor, model, { title }) {
    recordEdit(model, editor.draft, title);
    await editor.sendMessage().replyWithEdit(title);
  },
  editByHand(editor, model, { title }) {
    recordEdit(model, editor.draft, title);
    editor.renameByHand(title);
  },
  async editDuringChat(editor, model, input) {
    const request = editor.sendMessage();
    COMMANDS.editByHand(editor, model, input);
    await request.replyWithEdit('Late reply');
  },
  failRequest: (editor) => editor.sendMessage().fail(),
  undo(editor, model) {
    const titles = model.drafts.get(editor.draft.id) ?? [];
    if (titles.length > 1) titles.pop();
    editor.state.openDraft.undo('Undone');
  },
  async save(editor, model, { recipeIndex }) {
    const { id, originalId } = editor.draft;
    if (model.drafts.has(id)) model.saved.set(originalId ?? id, model.drafts.get(id).at(-1));
    model.drafts.delete(id);
    editor.state.openDraft.save();
    await reopenEditor(editor, model, recipeIndex);
  },
  async discard(editor, model, { recipeIndex }) {
    model.drafts.delete(editor.draft.id);
    editor.state.openDraft.discard();
    await reopenEditor(editor, model, recipeIndex);
  },
  keepForNewRecipe: (editor, model, { title }) => requestNewRecipe(editor, model, title, 'keep'),
  discardForNewRecipe: (editor, model, { title }) =>
    requestNewRecipe(editor, model, title, 'discard'),
  advanceTime: () => jest.advanceTimersByTime(2000),
  async restart(editor, model, { recipeIndex }) {
    // A phone moves an app to the background, which flushes the draft, before it can be force-quit.
    await editor.state.openDraft.flush();
    await editor.restartApp();
    const expectedTitles = [
      ...[...model.saved.values()].map((title) => `saved ${title}`),
      ...[...model.drafts.values()].map((titles) => `draft ${titles.at(-1)}`),
    ];
    expect(editor.listStoredTitles()).toEqual(expectedTitles.sort());
    await reopenEditor(editor, model, recipeIndex);
  },
};

test('no accepted change is lost, and no saved recipe changes without Save', async () => {
  const commandsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(9)),
    { maxLength: 30, size: 'max' },
  );

  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const recipe = buildRecipe();
    const editor = await openEditorOn(recipe);
    const model = { saved: new Map([[recipe.id, recipe.title]]), drafts: new Map() };

    for (const [index, [name, recipeIndex]] of [...commands, ['restart', 0]].entries()) {
      await COMMANDS[name](editor, model, { title: `Version ${index}`, recipeIndex });
      const savedRecipes = editor.listStoredRecipes().filter(({ status }) => status === 'saved');
      expect(new Map(savedRecipes.map(({ id, title }) => [id, title]))).toEqual(model.saved);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 300 });
});
