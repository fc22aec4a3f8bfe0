import { act, fireEvent, screen } from 'expo-router/testing-library';
import { t } from 'i18next';

import * as recipeFormatting from '@/entities/recipe/model/format-recipe';
import { changeSettings } from '@/entities/settings';
import { timerController } from '@/entities/timer';
import * as textModule from '@/shared/kit/text';

import { createMemoryServices } from '../support/memory-services';
import { renderApp, renderScreen, SAVED_RECIPE } from './render-app';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['/import', 'Found something tasty?'],
  ['/describe', 'What do you feel like?'],
  ['/ingredients', 'Ready in'],
  [`/editor?id=${SAVED_RECIPE.id}`, 'Save to cookbook'],
  [`/recipe/${SAVED_RECIPE.id}`, 'Per serving'],
  [`/cook/${SAVED_RECIPE.id}`, 'Step 2 of 2'],
  ['/settings', 'Export my recipes'],
  ['/settings/voice', '“Open Tamarindo”'],
  ['/settings/about', 'Pretendard'],
  ['/settings/privacy', 'What the AI service sees'],
])('%s renders with native components', async (url, expectedText) => {
  await renderScreen(url);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a link that arrived before the app started opens its screen', async () => {
  const services = createMemoryServices();
  services.incomingLinks.subscribe = (listener) => {
    listener({ id: 'voice-request', url: 'tamarindo://describe?text=ramen' });
    return () => {};
  };

  renderApp(services);

  expect(await screen.findByDisplayValue('ramen')).toBeOnTheScreen();
});

test('a stored user without a token gets Sign-in', async () => {
  const services = createMemoryServices();
  services.tokenVault.read = async () => null;

  renderApp(services);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test.each([
  ['de', '2 Portionen'],
  ['ja', '2人分'],
])('plurals in %s work without the Intl that Hermes lacks', async (locale, expectedText) => {
  await renderScreen(`/recipe/${SAVED_RECIPE.id}`);
  await screen.findByText('2 servings');

  await act(async () => changeSettings({ locale }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('without exact alarms, the banner leads to their setting', async () => {
  const services = createMemoryServices();
  services.timerAlerts.canScheduleExactly.mockResolvedValue(false);
  await renderScreen(`/cook/${SAVED_RECIPE.id}`, services);
  await screen.findByText(t('timers.exactAlarmsOff'));

  fireEvent.press(screen.getByText('Settings'));

  expect(services.systemSettings.openExactAlarmSettings).toHaveBeenCalled();
});

test('the first timer runs while its permission request is unanswered', async () => {
  const services = createMemoryServices();
  services.timerAlerts.getPermission.mockResolvedValue('undetermined');
  services.timerAlerts.requestPermission.mockReturnValue(new Promise(() => {}));
  await renderScreen(`/cook/${SAVED_RECIPE.id}`, services);
  fireEvent.press(await screen.findByLabelText('Cancel timer'));
  expect(services.timerAlerts.requestPermission).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByLabelText('Start 12 min timer')));

  expect(services.timerAlerts.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('timer')).toHaveTextContent('12:00');
});

test('with ten timers running, a tick redraws only the countdowns', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  await renderScreen(`/cook/${SAVED_RECIPE.id}`);
  await screen.findByRole('timer');
  const [timer] = timerController.store.getState().timers;
  for (let index = 1; index < 10; index += 1) {
    await act(() =>
      timerController.start({ ...timer, id: `timer-${index}`, stepId: `step-${index}` }),
    );
  }
  await act(() => jest.advanceTimersByTimeAsync(1000));
  renderText.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual(
    screen.getAllByRole('timer').map(() => expect.stringMatching(/^11:5\d$/)),
  );
});

test('a crash shows a friendly screen with a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(recipeFormatting, 'formatAmount').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderScreen(`/recipe/${SAVED_RECIPE.id}`);
  await screen.findByText('Something boiled over');

  fireEvent.press(screen.getByText('Back to My Recipes'));

  expect(await screen.findByLabelText('New recipe')).toBeOnTheScreen();
});
