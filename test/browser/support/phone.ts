import { createInstance } from 'i18next';

import { CATALOGUES } from '../../../mobile/src/shared/i18n/catalogues.ts';
import { findLatestCode, generateEmail } from '../../support/api-client.ts';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** Closing a page aborts its IndexedDB writes. A read resolves after the writes queued before it. */
function waitForStorageWrites() {
  return new Promise((resolve) => {
    indexedDB.open('app-storage').onsuccess = ({ target }) => {
      target.result.transaction('values').objectStore('values').count().onsuccess = () => resolve();
    };
  });
}

/** Drives the preview as a user would: the app through its controls, the phone through the dev panel. */
export class Phone {
  constructor(page, stack, language = 'en') {
    this.page = page;
    this.stack = stack;
    this.language = language;
    const i18n = createInstance();
    i18n.init({
      lng: language,
      resources: { [language]: { translation: CATALOGUES[language] } },
      initAsync: false,
    });
    this.t = i18n.t;
  }

  /** The app's screen. The dev panel is outside `body`. */
  get app() {
    return this.page.locator('body');
  }

  get panel() {
    return this.page.getByRole('complementary', { name: 'Dev panel' });
  }

  get dialog() {
    return this.app.getByRole('dialog').last();
  }

  get preview() {
    return this.app.getByRole('region', { name: this.t('editor.preview') });
  }

  getButton(name, scope = this.app) {
    return scope.getByRole('button', { name, exact: true });
  }

  /** Finds a card or row, whose accessible name holds more than `text`. */
  getRow(text, scope = this.app) {
    return scope.getByRole('button', { name: text });
  }

  getField(name) {
    return this.app.getByRole('textbox', { name, exact: true });
  }

  getHeading(name) {
    return this.app.getByRole('heading', { name, exact: true });
  }

  getTab(name) {
    return this.app.getByRole('tab', { name });
  }

  /** Screens lower in the stack stay in the document, hidden. */
  getText(text) {
    return this.app.getByText(text).filter({ visible: true });
  }

  tap(name, scope = this.app) {
    return this.getButton(name, scope).click();
  }

  async open(path = '/') {
    await this.page.goto(this.stack.phoneUrl + path);
  }

  /** Closes the page, as a force-quit would, and opens the app again after `whileClosed`. */
  async restart(whileClosed = async () => {}) {
    const context = this.page.context();
    await this.page.evaluate(waitForStorageWrites);
    await this.page.close();
    await whileClosed();
    this.page = await context.newPage();
    await this.open();
  }

  async requestCode(email) {
    await this.getField(this.t('signIn.email')).fill(email);
    await this.tap(this.t('signIn.submit'));
    await this.getField(this.t('signIn.code')).waitFor();
  }

  async enterMailedCode(email) {
    await this.getField(this.t('signIn.code')).fill(findLatestCode(this.stack.inbox, email));
    await this.getField(this.t('signIn.code')).waitFor({ state: 'detached' });
  }

  async signIn(email = generateEmail()) {
    await this.requestCode(email);
    await this.enterMailedCode(email);
  }

  async importLink(url) {
    await this.tap(this.t('create.actions.import.title'));
    await this.getField(this.t('importing.link')).fill(url);
    await this.tap(this.t('importing.submit'));
  }

  async describeDish(prompt) {
    await this.tap(this.t('create.actions.describe.title'));
    await this.getField(this.t('describe.heading')).fill(prompt);
    await this.tap(this.t('create.submit'));
  }

  async waitForDraft() {
    await this.app
      .getByRole('button', { name: this.t('editor.save'), disabled: false })
      .waitFor({ timeout: 60_000 });
  }

  async sendMessage(message) {
    await this.getField(this.t('chat.message')).fill(message);
    await this.tap(this.t('chat.send'));
  }

  async deleteOpenRecipe() {
    await this.tap(this.t('recipe.moreActions'));
    await this.tap(this.t('common.delete'));
    await this.tap(this.t('recipe.deleteConfirm'));
  }

  async setPanelOpen(isOpen) {
    const toggle = this.getButton('Dev panel', this.panel);
    if ((await toggle.getAttribute('aria-expanded')) !== String(isOpen)) await toggle.click();
  }

  /** Submits one of the dev panel's forms, such as "Words to say". */
  async submitInPanel(label, text) {
    await this.setPanelOpen(true);
    await this.panel.getByLabel(label).fill(text);
    await this.panel.getByLabel(label).press('Enter');
  }

  async setPhoneSetting(label, isOn) {
    await this.setPanelOpen(true);
    await this.panel.getByLabel(label).setChecked(isOn);
    await this.setPanelOpen(false);
  }
}
