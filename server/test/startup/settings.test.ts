import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { parseSettings, SETTING_NAMES } from '../../src/settings.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://db.example.com/tamarindo',
  PUBLIC_URL: 'https://api.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  AI_API_KEY: 'key',
};

function readProjectFile(path) {
  return readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');
}

it('needs only five settings, and has safe defaults for the rest', () => {
  expect(parseSettings(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    ROLE: 'all',
    TRUST_PROXY: false,
    AI_DAILY_CAP: 5000,
  });
});

it('uses the AI service for speech by default', () => {
  const settings = parseSettings({ ...REQUIRED_SETTINGS, AI_BASE_URL: 'https://ai.example.com' });
  expect(settings).toMatchObject({
    SPEECH_BASE_URL: 'https://ai.example.com',
    SPEECH_API_KEY: 'key',
  });
});

it('trims a value', () => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, AI_API_KEY: ' key\n' }).AI_API_KEY).toBe('key');
});

it('treats a blank value as unset', () => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, PORT: ' ' }).PORT).toBe(3000);
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@db.example.com'],
  ['PORT', '99999'],
  ['PUBLIC_URL', 'api.example.com'],
  ['ROLE', 'both'],
  ['TRUST_PROXY', 'proxy.example.com'],
  ['SMTP_URL', 'user:secret@mail.example.com'],
  ['MAIL_FROM', 'Tamarindo'],
  ['INSTAGRAM_PROXY', 'user:secret@proxy.example.com:8080'],
])('names an invalid %s without printing its value', (name, value) => {
  const parseInvalidSettings = () => parseSettings({ ...REQUIRED_SETTINGS, [name]: value });
  expect(parseInvalidSettings).toThrow(`${name} is invalid`);
  expect(parseInvalidSettings).not.toThrow(value);
});

it.each(['.env.example', 'docs/deployment.md'])('lists every setting in %s', (path) => {
  expect(readProjectFile(path).match(/\w+/g)).toEqual(expect.arrayContaining(SETTING_NAMES));
});

it('sets no value in .env.example, so that a copy of it keeps the stand-ins in development', () => {
  expect(Object.values(parseEnv(readProjectFile('.env.example'))).join('')).toBe('');
});
