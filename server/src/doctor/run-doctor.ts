import { AiError } from '../ai/index.ts';
import { ImportError } from '../imports/import-error.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { checkImport } from './check-import.ts';
import { checkFfmpeg, checkYtDlp, YT_DLP_ADVICE } from './check-programs.ts';
import { checkDatabase, checkMail, checkModelStatus } from './check-services.ts';
import type { Finding } from './finding.ts';

interface DoctorOptions {
  settings: Settings;
  services: Services;
  /** A link to import as the last check. */
  link?: string;
  printLine(line: string): void;
}

interface Check {
  name: string;
  run(): Promise<Finding>;
  /** What to do when the check finds a problem. */
  advice: string;
}

function listChecks({ settings, services, link }: DoctorOptions): Check[] {
  const checks: Check[] = [
    {
      name: 'Database',
      run: () => checkDatabase(settings.DATABASE_URL),
      advice: 'Start PostgreSQL, and set DATABASE_URL to a UTF-8 database that its role owns.',
    },
    { name: 'Mail', run: () => checkMail(services.mailer), advice: 'Check SMTP_URL.' },
    {
      name: 'ffmpeg',
      run: () => checkFfmpeg(settings),
      advice: 'Install ffmpeg, or set FFMPEG_PATH. ffprobe must be in the same directory.',
    },
    { name: 'yt-dlp', run: () => checkYtDlp(settings), advice: YT_DLP_ADVICE },
    {
      name: 'Recipe model',
      run: () => services.chatModel.getStatus().then(checkModelStatus),
      advice: 'Check AI_MODEL, AI_BASE_URL and AI_API_KEY.',
    },
    {
      name: 'Speech model',
      run: () => services.transcriber.getStatus().then(checkModelStatus),
      advice: 'Check SPEECH_MODEL, SPEECH_BASE_URL and SPEECH_API_KEY.',
    },
  ];
  if (link !== undefined) {
    checks.push({
      name: 'Import',
      run: () => checkImport(services, link),
      advice:
        'Use a public reel with a recipe. If Instagram refuses it, update yt-dlp or set INSTAGRAM_PROXY.',
    });
  }
  return checks;
}

function convertToFinding(error: NodeJS.ErrnoException): Finding {
  const parts = [
    error instanceof ImportError && error.code,
    // A refused connection to a host with several addresses has a code but no message.
    error.message || error.code,
    error instanceof AiError && error.serviceMessage,
  ];
  return { level: 'fail', message: parts.filter(Boolean).join(': ') };
}

/** Tries each configured service once and prints what to fix. Returns false if any check failed. */
export async function runDoctor(options: DoctorOptions): Promise<boolean> {
  let isHealthy = true;
  for (const { name, run, advice } of listChecks(options)) {
    const { level, message } = await run().catch(convertToFinding);
    options.printLine(`${level.padEnd(4)}  ${name}: ${message}`);
    if (level !== 'ok') options.printLine(`      ${advice}`);
    if (level === 'fail') isHealthy = false;
  }
  return isHealthy;
}
