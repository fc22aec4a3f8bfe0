import { readdirSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';

import type { Settings } from '../settings.ts';

/**
 * Lowers the CPU priority of a process that only runs imports, and so of its ffmpeg and yt-dlp.
 * Otherwise they slow down an API and a database on the same machine.
 */
export function applyProcessPriority(role: Settings['ROLE']): void {
  if (role !== 'worker') return;
  // A higher number is a lower priority, and only a privileged process may lower the number.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_LOW);
  for (const id of listSchedulingIds()) setPriority(id, priority);
}

/** On Linux a priority belongs to one thread, and Node's thread pools are already running. */
function listSchedulingIds(): number[] {
  return process.platform === 'linux' ? readdirSync('/proc/self/task').map(Number) : [process.pid];
}
