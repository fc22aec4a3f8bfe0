import { execFile } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY } from './files.ts';

const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src/shared',
];

export async function copyProject(projectDirectory: string) {
  for (const input of CONFIG_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  await symlink(NODE_MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'));
}

/** Runs with default build settings. `--no-clean` makes a second run edit the first one's output. */
export async function runPrebuild(projectDirectory: string) {
  const expoCli = path.join(NODE_MODULES_DIRECTORY, 'expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCli, 'prebuild', '--no-install', '--no-clean'], {
    cwd: projectDirectory,
    env: {
      PATH: process.env.PATH,
      HOME: projectDirectory,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
    },
  });
}
