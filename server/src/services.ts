import {
  type ChatModel,
  createChatModel,
  createTranscriber,
  type Transcriber,
} from './ai/index.ts';
import type { ImportRunner } from './imports/import-runner.ts';
import { createImportPipeline } from './imports/pipeline/import-pipeline.ts';
import type { VideoSource } from './imports/source/video-source.ts';
import { createYtDlpSource } from './imports/source/yt-dlp-source.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import type { Settings } from './settings.ts';

/** The adapters to outside services. */
export interface Services {
  mailer: Mailer;
  chatModel: ChatModel;
  transcriber: Transcriber;
  videoSource: VideoSource;
  importRunner: ImportRunner;
}

export function createServices(settings: Settings, overrides: Partial<Services> = {}): Services {
  const adapters = {
    mailer: createSmtpMailer(settings),
    chatModel: createChatModel({
      baseUrl: settings.AI_BASE_URL,
      apiKey: settings.AI_API_KEY,
      model: settings.AI_MODEL,
    }),
    transcriber: createTranscriber({
      baseUrl: settings.SPEECH_BASE_URL,
      apiKey: settings.SPEECH_API_KEY,
      model: settings.SPEECH_MODEL,
    }),
    videoSource: createYtDlpSource(settings),
    ...overrides,
  };
  const importRunner =
    overrides.importRunner ??
    createImportPipeline({ ...adapters, ffmpegPath: settings.FFMPEG_PATH });
  return { ...adapters, importRunner };
}
