import type { ServerContext } from '@tamarindo/server/context';
import type { ServerLimits } from '@tamarindo/server/limits';
import { startServer } from '@tamarindo/server/server';
import { createServices, type Services } from '@tamarindo/server/services';
import { type Environment, parseSettings } from '@tamarindo/server/settings';
import { execa } from 'execa';

import type { PreviewConfig } from '../phone-protocol.ts';
import { SAMPLE_LINKS } from './imports/sample-links.ts';
import { createSampleVideoSource } from './imports/sample-video-source.ts';
import { createStagedImportRunner } from './imports/staged-import-runner.ts';
import { type MailInbox, startMailInbox } from './mail-inbox.ts';
import { startModelStandIn, type TYPING_PACING } from './model/index.ts';
import { startPhoneServer } from './phone-server.ts';
import { SAMPLE_EMAIL } from './sample-account.ts';

interface DevStackOptions {
  /** Needs `DATABASE_URL` and `PORT`. A stand-in takes the place of each service that it lacks. */
  environment: Environment;
  pacing?: typeof TYPING_PACING;
  fetchDelayMs: number;
  limits?: Partial<ServerLimits>;
  /** An exported preview for the phone server to serve. */
  previewDirectory?: string;
  log(line: string): void;
}

export interface DevStack {
  config: PreviewConfig;
  context: ServerContext;
  inbox: MailInbox;
  phoneUrl: string;
  close(): Promise<void>;
}

async function canRunFfmpeg(ffmpegPath: string): Promise<boolean> {
  const { failed } = await execa(ffmpegPath, ['-version'], { reject: false });
  return !failed;
}

/** Starts the real server and worker, with the stand-ins that the environment calls for. */
export async function startDevStack(options: DevStackOptions): Promise<DevStack> {
  const { environment, pacing, limits, previewDirectory, log } = options;
  const inbox = await startMailInbox((mail) => log(`Sign-in code for ${mail.to}: ${mail.code}`));
  const model = environment.AI_API_KEY ? null : await startModelStandIn({ pacing });
  const settings = parseSettings({
    PUBLIC_URL: `http://127.0.0.1:${environment.PORT}`,
    MAIL_FROM: 'Tamarindo <hello@example.com>',
    SMTP_URL: inbox.smtpUrl,
    ...environment,
    ...(model && { AI_BASE_URL: model.baseUrl, AI_API_KEY: 'stand-in' }),
  });

  const overrides: Partial<Services> = {};
  if (!environment.YT_DLP_PATH) {
    // With a real model, a sample reel in place of a real link would pass for a real import.
    overrides.videoSource = createSampleVideoSource({
      acceptsAnyLink: model !== null,
      delayMs: options.fetchDelayMs,
    });
  }
  if (!(await canRunFfmpeg(settings.FFMPEG_PATH))) {
    overrides.importRunner = createStagedImportRunner();
  }

  const standIns = [
    !environment.SMTP_URL && 'mail inbox',
    model && 'recipe and speech models',
    overrides.videoSource && 'sample reels for Instagram',
    overrides.importRunner && 'scripted imports, because ffmpeg is missing',
  ].filter((name) => typeof name === 'string');
  const config = {
    apiUrl: settings.PUBLIC_URL,
    standIns,
    sampleEmail: SAMPLE_EMAIL,
    sampleLinks: SAMPLE_LINKS,
  };

  const server = await startServer({
    settings,
    limits,
    services: createServices(settings, overrides),
  });
  const phone = await startPhoneServer({ config, inbox, previewDirectory, log });
  return {
    config,
    inbox,
    context: server.context,
    phoneUrl: phone.url,
    async close() {
      await Promise.all([server.close(), phone.close()]);
      await Promise.all([inbox.close(), model?.close()]);
    },
  };
}
