/** Regroups a byte stream into new arrays of `blockSize` bytes. An incomplete last block is dropped. */
export async function* readBlocks(
  chunks: AsyncIterable<Buffer>,
  blockSize: number,
): AsyncGenerator<Uint8Array> {
  let block = new Uint8Array(blockSize);
  let blockOffset = 0;
  for await (const chunk of chunks) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const copiedCount = chunk.copy(block, blockOffset, chunkOffset);
      chunkOffset += copiedCount;
      blockOffset += copiedCount;
      if (blockOffset === blockSize) {
        yield block;
        block = new Uint8Array(blockSize);
        blockOffset = 0;
      }
    }
  }
}
