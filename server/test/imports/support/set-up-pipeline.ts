import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, beforeEach } from 'vitest';

import { FFMPEG_PATH } from '../../../../test/support/ffmpeg.ts';
import { startScriptedModel } from '../../../../test/support/scripted-model.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createLogger } from '../../../src/logger.ts';
import { buildImportedRecipe } from './import-results.ts';
import { printMetadata, setUpScriptedYtDlp } from './scripted-yt-dlp.ts';

/** Runs the real pipeline on a scripted yt-dlp and model. Each test gets a new user and a video post. */
export function setUpPipeline() {
  const ytDlp = setUpScriptedYtDlp();
  const logLines = [];
  const fixture = { model: undefined, server: undefined, client: undefined };
  let defaultScenario;

  /** Renders a file from ffmpeg's test sources, and returns the step that downloads it. */
  function renderFile(fileName, ...sources) {
    const filePath = join(ytDlp.directory, fileName);
    const inputs = sources.flatMap((source) => ['-f', 'lavfi', '-i', source]);
    execFileSync(FFMPEG_PATH, ['-loglevel', 'error', '-y', ...inputs, filePath]);
    return { filePath };
  }

  function renderSilentVideo(durationSec) {
    return renderFile('silent.mp4', `color=red:s=64x64:r=1:d=${durationSec}`);
  }

  function renderVideoWithUnknownAudioCodec() {
    const step = renderFile('unknown-codec.mkv', 'color=red:s=64x64:r=1:d=2', 'sine=d=2');
    const bytes = readFileSync(step.filePath, 'latin1');
    writeFileSync(step.filePath, bytes.replace(/A_(VOR|AC3)/, 'A_XXX'), 'latin1');
    return step;
  }

  function setPost(steps) {
    ytDlp.setScenario({ ...defaultScenario, ...steps });
  }

  function setPhotoPost(metadata = {}) {
    setPost({ metadata: printMetadata({ formats: [], ...metadata }) });
  }

  function listRequests(pathPart) {
    return fixture.model.requests.filter(({ path }) => path.includes(pathPart));
  }

  function getSentMessage() {
    const [system, user] = listRequests('chat')[0].body.messages;
    const [{ text }, ...frameParts] = user.content;
    return { instructions: system.content, ...JSON.parse(text), frameParts };
  }

  beforeAll(async () => {
    defaultScenario = {
      video: renderFile('video.mp4', 'testsrc2=s=90x160:r=10:d=2', 'sine=f=600:d=2'),
      thumbnail: renderFile('thumbnail.jpg', 'color=red:s=1080x1920:r=1:d=1'),
    };
    fixture.model = await startScriptedModel();
    fixture.server = await startTestServer({
      environment: { AI_BASE_URL: fixture.model.baseUrl, YT_DLP_PATH: ytDlp.path },
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
    });
  });
  afterAll(() => Promise.all([fixture.server.close(), fixture.model.close()]));
  beforeEach(async () => {
    setPost({});
    fixture.model.reset();
    fixture.model.setDefaultTranscript('Add a splash of cream.');
    fixture.model.setDefaultReply({ recipe: buildImportedRecipe(), reply: 'Here it is.' });
    fixture.client = await fixture.server.signIn();
  });

  return {
    fixture,
    ytDlp,
    logLines,
    renderSilentVideo,
    renderVideoWithUnknownAudioCodec,
    setPost,
    setPhotoPost,
    listRequests,
    getSentMessage,
  };
}
