import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NAME_PREFIX = 'tamarindo-import-';
/** Far longer than any import may run. */
const MAX_AGE_MS = 60 * 60_000;

function removeDirectory(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 3 });
}

/** Removes what killed workers left behind: earlier attempts of `importId`, and anything old. */
async function removeOrphanedDirectories(importId: string): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(NAME_PREFIX));
  // Another worker may remove a directory first, or own it.
  await Promise.allSettled(
    names.map(async (name) => {
      const path = join(tmpdir(), name);
      const ageMs = Date.now() - (await stat(path)).mtimeMs;
      if (name.includes(importId) || ageMs > MAX_AGE_MS) await removeDirectory(path);
    }),
  );
}

/** Runs `task` with a new temporary directory, and removes the directory however `task` ends. */
export async function runInWorkDirectory<Result>(
  importId: string,
  task: (workDirectory: string) => Promise<Result>,
): Promise<Result> {
  await removeOrphanedDirectories(importId);
  const workDirectory = await mkdtemp(join(tmpdir(), `${NAME_PREFIX}${importId}-`));
  try {
    return await task(workDirectory);
  } finally {
    await removeDirectory(workDirectory);
  }
}
