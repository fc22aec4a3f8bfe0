export interface Finding {
  /** Only `fail` makes the command exit with an error. */
  level: 'ok' | 'warn' | 'fail';
  message: string;
}
