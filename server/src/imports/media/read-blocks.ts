/**
 * Regroups a byte stream into blocks of `blockSize` bytes. An incomplete last block is dropped.
 * One array is reused, to spare the garbage collector, so a block is valid only until the next.
 */
export async function* readBlocks(
  chunks: AsyncIterable<Buffer>,
  blockSize: number,
): AsyncGenerator<Uint8Array> {
  const block = new Uint8Array(blockSize);
  let blockOffset = 0;
  for await (const chunk of chunks) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const copiedCount = chunk.copy(block, blockOffset, chunkOffset);
      chunkOffset += copiedCount;
      blockOffset += copiedCount;
      if (blockOffset === blockSize) {
        yield block;
        blockOffset = 0;
      }
    }
  }
}
