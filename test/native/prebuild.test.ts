import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe } from 'vitest';

import { defineAndroidTests } from './prebuild/android.ts';
import { defineIosProjectTests } from './prebuild/ios-project.ts';
import { defineIosVoiceTests } from './prebuild/ios-voice.ts';
import { defineLinkTests } from './prebuild/links.ts';
import { copyProject, runPrebuild } from './support/prebuild.ts';

const PREBUILD_TIMEOUT_MS = 300_000;

const projectDirectory = path.join(tmpdir(), `tamarindo-prebuild-${randomUUID()}`);
const iosDirectory = path.join(projectDirectory, 'ios');
const androidDirectory = path.join(projectDirectory, 'android');

// The suites share this file so that they share its prebuild. The second run exposes a plugin that
// adds its output twice.
beforeAll(async () => {
  await copyProject(projectDirectory);
  await runPrebuild(projectDirectory);
  await runPrebuild(projectDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('iOS voice', () => defineIosVoiceTests(iosDirectory));
describe('iOS project', () => defineIosProjectTests(iosDirectory));
describe('Android project', () => defineAndroidTests(androidDirectory));
describe('links', () => defineLinkTests(iosDirectory, androidDirectory));
