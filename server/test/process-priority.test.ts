import { constants } from 'node:os';

import { execa } from 'execa';
import { expect, test } from 'vitest';

const MODULE_URL = new URL('../src/worker/process-priority.ts', import.meta.url);

test.runIf(process.platform === 'linux')(
  'a worker lowers the priority of every thread',
  async () => {
    // A subprocess, because a lowered priority cannot be raised again.
    const script = `
    import { readdirSync } from 'node:fs';
    import { getPriority } from 'node:os';
    import { applyProcessPriority } from '${MODULE_URL}';
    applyProcessPriority('worker');
    console.log(JSON.stringify(readdirSync('/proc/self/task').map((id) => getPriority(Number(id)))));`;
    const { stdout } = await execa(process.execPath, ['--import', 'tsx', '--input-type=module'], {
      input: script,
    });

    expect(new Set(JSON.parse(stdout))).toEqual(new Set([constants.priority.PRIORITY_LOW]));
  },
);
