import { readFileSync } from 'node:fs';

/** Reads `prompts/<name>.txt` beside the module at `moduleUrl`. */
export function loadPrompt(moduleUrl: string, name: string): string {
  return readFileSync(new URL(`prompts/${name}.txt`, moduleUrl), 'utf8').trim();
}
