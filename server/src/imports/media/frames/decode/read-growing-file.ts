import { open } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

const BLOCKS_PER_READ = 4;
const POLL_INTERVAL_MS = 50;

/**
 * Yields a file in blocks of `blockSize` bytes while another process appends to it, until `writing`
 * settles. One buffer is reused, so a block is valid only until the next.
 */
export async function* readGrowingFile(
  path: string,
  blockSize: number,
  writing: Promise<unknown>,
): AsyncGenerator<Uint8Array> {
  // Creates the file if the writer has not yet.
  const file = await open(path, 'a+');
  const buffer = new Uint8Array(BLOCKS_PER_READ * blockSize);
  let position = 0;
  let isComplete = false;
  try {
    for (;;) {
      const { bytesRead } = await file.read({ buffer, position });
      for (let offset = 0; offset + blockSize <= bytesRead; offset += blockSize) {
        yield buffer.subarray(offset, offset + blockSize);
        position += blockSize;
      }
      if (bytesRead === buffer.length) continue;
      if (isComplete) return;
      isComplete = await Promise.race([
        writing.then(() => true),
        setTimeout(POLL_INTERVAL_MS, false),
      ]);
    }
  } finally {
    await file.close();
  }
}
