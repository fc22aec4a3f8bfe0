import { buildRecipe } from '../../../test/support/recipe-builder';
import { openEditorOn } from './editor-harness';

jest.useFakeTimers();

let editor;

describe('on a draft', () => {
  const draft = buildRecipe({ title: 'Chilli', status: 'draft' });
  beforeEach(async () => {
    editor = await openEditorOn(draft);
  });

  test('hand edits are stored at most once in 3 seconds', () => {
    editor.renameByHand('First');
    editor.renameByHand('Second');

    jest.advanceTimersByTime(2999);
    expect(editor.listStoredTitles()).toEqual(['draft First']);
    jest.advanceTimersByTime(1);
    expect(editor.listStoredTitles()).toEqual(['draft Second']);
  });

  test('a reply is stored at once', async () => {
    editor.renameByHand('First');

    await editor.sendMessage().replyWithEdit('Replied');

    expect(editor.listStoredTitles()).toEqual(['draft Replied']);
  });

  test('the assistant is sent the visible draft, with edits that are not stored yet', () => {
    editor.renameByHand('First');
    editor.renameByHand('Visible');

    editor.sendMessage();

    expect(editor.requests[0].draft).toMatchObject({ id: draft.id, title: 'Visible' });
  });

  test('after Keep draft, the assistant is sent the new draft and not the kept one', async () => {
    await editor.sendMessage().replyWithNewRecipe('Cake');
    editor.session.openNextDraft('keep');

    editor.sendMessage();

    expect(editor.requests[1].draft.title).toBe('Cake');
  });

  test('closing the app during the choice keeps both drafts', async () => {
    await editor.sendMessage().replyWithNewRecipe('Cake');

    await editor.restartApp();

    expect(editor.listStoredTitles()).toEqual(['draft Cake', 'draft Chilli']);
  });

  test('a late reply does not undo a newer hand edit', async () => {
    const request = editor.sendMessage();
    editor.renameByHand('By hand');

    await request.replyWithEdit('Late');

    expect(editor.draft.title).toBe('By hand');
    expect(editor.state.request).toMatchObject({
      status: 'failed',
      error: { code: 'draft_changed' },
    });
  });

  test('a late reply does not bring a discarded draft back', async () => {
    const request = editor.sendMessage();
    editor.state.openDraft.discard();

    await request.replyWithEdit('Late');

    expect(editor.listStoredTitles()).toEqual([]);
  });

  test('a reply that arrives after leaving is stored on its own draft', async () => {
    const otherDraft = buildRecipe({ title: 'Other', status: 'draft' });
    await editor.repository.saveRecipe(otherDraft);
    const request = editor.sendMessage();
    void editor.session.leave();
    await editor.openEditor(otherDraft.id);

    await request.replyWithEdit('Late');

    expect(editor.listStoredTitles()).toEqual(['draft Late', 'draft Other']);
  });

  test('a reply that arrives after leaving does not bring a deleted draft back', async () => {
    const request = editor.sendMessage();
    void editor.session.leave();
    await editor.repository.deleteRecipe(draft.id);

    await request.replyWithEdit('Late');

    expect(editor.listStoredTitles()).toEqual([]);
  });

  test('cancel aborts the request', () => {
    editor.sendMessage();

    editor.session.cancelRequest();

    expect(editor.requests[0].signal.aborted).toBe(true);
  });

  test('a request is slow after 60 seconds, and keeps its progress', () => {
    editor.sendMessage();
    editor.requests[0].onPartial({ title: 'Bean chi' });

    jest.advanceTimersByTime(60_000);

    expect(editor.state.request).toMatchObject({ status: 'slow', partial: { title: 'Bean chi' } });
  });

  test('undo steps back through 20 versions after a restart', async () => {
    for (let version = 1; version <= 20; version += 1) editor.renameByHand(`Version ${version}`);
    await editor.session.leave();
    await editor.restartApp();
    await editor.openEditor(draft.id);

    for (let count = 0; count < 20; count += 1) editor.state.openDraft.undo('Undone');

    expect(editor.draft.title).toBe('Chilli');
  });

  test('editing goes on in a copy when another phone saves the draft', async () => {
    await editor.repository.applyServerVersions([[draft.id, { ...draft, status: 'saved' }]]);

    editor.renameByHand('Edited');

    expect(editor.listStoredTitles()).toEqual(['draft Edited', 'saved Chilli']);
  });
});

describe('on a saved recipe', () => {
  beforeEach(async () => {
    editor = await openEditorOn(buildRecipe({ title: 'Chilli' }));
  });

  test('leaving without a change stores no draft', async () => {
    await editor.session.leave();

    expect(editor.listStoredTitles()).toEqual(['saved Chilli']);
  });

  test('an answer adds to the thread and makes no version', async () => {
    await editor.sendMessage().replyWithAnswer();

    expect(editor.state.openDraft.store.getState()).toMatchObject({
      draft: { messages: [{ text: 'Done' }] },
      undoVersions: [],
    });
  });

  test('a new recipe opens without a question when nothing was changed', async () => {
    await editor.sendMessage().replyWithNewRecipe('Cake');

    expect(editor.draft.title).toBe('Cake');
    expect(editor.listStoredTitles()).toEqual(['draft Cake', 'saved Chilli']);
  });
});
