// Exports the iOS and Android bundles from the production entry point, and fails if their source
// maps name a file of dev/, of a test directory or of the server.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';

import { EXPO_ENVIRONMENT } from '../../dev/server/expo-cli.ts';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /(^|\/)(dev|test|server)\//;
/** Shows that the source map lists project files in the form that `FORBIDDEN_SOURCE` expects. */
const REQUIRED_SOURCE = 'src/modules/native-services.ts';

async function listProjectSources(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(join(bundleDirectory, mapName), 'utf8'));
  return sources.filter((source) => !source.includes('node_modules/'));
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'tamarindo-bundles-'));
try {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await execa(
    'expo',
    [
      'export',
      ...platformFlags,
      ...bytecodeFlags,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: join(import.meta.dirname, '../../mobile'),
      env: { ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', EXPO_NO_CLIENT_ENV_VARS: '1' },
      preferLocal: true,
    },
  );

  for (const platform of PLATFORMS) {
    const sources = await listProjectSources(outputDirectory, platform);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    if (!sources.some((source) => source.endsWith(REQUIRED_SOURCE))) {
      throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
    }
    console.log(`${platform}: ${sources.length} project files, none from dev/, test/ or server/`);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
