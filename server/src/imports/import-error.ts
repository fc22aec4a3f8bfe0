import type { ImportCause } from '@tamarindo/core';

/** A failure with a known cause. The cook sees the cause; the message goes to the log. */
export class ImportError extends Error {
  readonly code: ImportCause;

  constructor(code: ImportCause, message: string) {
    super(message);
    this.code = code;
  }
}
