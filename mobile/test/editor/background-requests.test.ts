import { NO_WISHES } from '@tamarindo/core';

import { BackgroundRequests } from '@/features/draft-editing/background-requests';

import { buildRecipe } from '../../../test/support/recipe-builder';
import { openEmptyEditor } from './editor-harness';

jest.useFakeTimers();

const DRAFT_RESPONSE = {
  kind: 'new',
  reply: 'Here it is',
  draft: buildRecipe({ title: 'Chilli', status: 'draft' }),
};

let editor;
let dependencies;
let requests;
let completion;

function listEntries() {
  return requests.store.getState().entries;
}

function resolveRequest(response) {
  editor.requests.at(-1).resolve(response);
  return completion;
}

function failRequest() {
  editor.requests.at(-1).reject(new Error('The request failed'));
  return completion;
}

// Each test starts after the cook has left a running Describe request.
beforeEach(async () => {
  editor = await openEmptyEditor();
  dependencies = {
    generateId: () => 'entry-id',
    onDraftPending: jest.fn(),
    onDraftlessReply: jest.fn(),
    onError: jest.fn(),
  };
  requests = new BackgroundRequests(dependencies);
  editor.session.send({ route: 'describe', prompt: 'chilli', wishes: NO_WISHES });
  completion = requests.leaveSession(editor.session);
});

test('the stored draft replaces the entry', async () => {
  expect(listEntries()).toHaveLength(1);

  await resolveRequest(DRAFT_RESPONSE);

  expect(listEntries()).toEqual([]);
  expect(editor.listStoredTitles()).toEqual(['draft Chilli']);
});

test('a failed request can be retried', async () => {
  await failRequest();

  completion = requests.retryRequest(listEntries()[0]);
  await resolveRequest(DRAFT_RESPONSE);

  expect(editor.listStoredTitles()).toEqual(['draft Chilli']);
});

test('a failed request stays listed after it is opened and left again', async () => {
  await failRequest();

  await requests.leaveSession(requests.resumeSession('entry-id'));

  expect(listEntries()).toHaveLength(1);
});

test('a reply without a draft is reported', async () => {
  await resolveRequest({ kind: 'answer', reply: 'I only write recipes', draft: null });

  expect(dependencies.onDraftlessReply).toHaveBeenCalledWith('I only write recipes');
});

test('the failure of a resumed session is not reported', async () => {
  requests.resumeSession('entry-id');

  await failRequest();

  expect(dependencies.onError).not.toHaveBeenCalled();
});

test('a response after cancelAllRequests stores nothing', async () => {
  requests.cancelAllRequests();

  await resolveRequest(DRAFT_RESPONSE);

  expect(editor.listStoredTitles()).toEqual([]);
});
