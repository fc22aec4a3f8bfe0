import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

function findUserName(): string | undefined {
  try {
    return userInfo().username;
  } catch {
    // A container can run under a user id that has no name.
    return undefined;
  }
}

function findSocketDirectory(): string | undefined {
  const socketName = `.s.PGSQL.${process.env.PGPORT ?? pg.defaults.port}`;
  return SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/${socketName}`));
}

/** For a URL without user or host, psql uses the OS user and the local socket; pg uses $USER and TCP. */
export function applyPsqlDefaults(): void {
  pg.defaults.user ||= findUserName();
  pg.defaults.host = findSocketDirectory() ?? pg.defaults.host;
}
