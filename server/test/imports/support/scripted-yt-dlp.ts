import { chmodSync, copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

/** Builds the step that prints a video post's metadata. */
export function printMetadata(overrides = {}) {
  const post = {
    description: 'Crêpes 🥞\n200 g flour\n500 ml milk',
    channel: 'sample.kitchen',
    uploader_id: '9',
    formats: [{ format_id: '0' }],
    ...overrides,
  };
  return { stdout: JSON.stringify(post) };
}

/**
 * Creates an executable for `YT_DLP_PATH`. A scenario has the steps `version`, `targets`,
 * `metadata`, `thumbnail` and `video`, each with any of `stdout`, `stderr`, `filePath` and `stalls`.
 */
export function setUpScriptedYtDlp() {
  const directory = mkdtempSync(join(tmpdir(), 'tamarindo-test-'));
  const path = join(directory, 'yt-dlp.mjs');
  const callsPath = join(directory, 'calls.jsonl');
  copyFileSync(new URL('yt-dlp-script.mjs', import.meta.url), path);
  chmodSync(path, 0o755);
  afterAll(() => rmSync(directory, { recursive: true }));

  return {
    path,
    directory,
    setScenario(scenario) {
      writeFileSync(
        join(directory, 'scenario.json'),
        JSON.stringify({ metadata: printMetadata(), ...scenario }),
      );
      writeFileSync(callsPath, '');
    },
    listCalls: () =>
      readFileSync(callsPath, 'utf8')
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line)),
  };
}
