import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../../../mobile');
export const NODE_MODULES_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../node_modules');
export const LOCAL_MODULE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'modules/tamarindo-system');

export function readText(...pathSegments: string[]) {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

export function listFiles(directory: string, suffix = '') {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(suffix))
    .map((entry) => path.join(entry.parentPath, entry.name));
}
