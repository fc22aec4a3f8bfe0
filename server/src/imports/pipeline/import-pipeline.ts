import { AiError, type ChatModel } from '../../ai/index.ts';
import { loadPrompt, writeImportedRecipe } from '../../writer/index.ts';
import { ImportError } from '../import-error.ts';
import type { ImportRunner, PostContent } from '../import-runner.ts';
import { buildImportMessage } from './build-message.ts';
import { type PostReaders, readPost } from './read-post.ts';

const IMPORT_PROMPT = loadPrompt(import.meta.url, 'import');

interface PipelineServices extends PostReaders {
  chatModel: ChatModel;
}

function isEmptyPost({ caption, comments, video }: PostContent): boolean {
  return video === null && caption.trim() === '' && comments.length === 0;
}

/** "No recipe" is true only of a post that was read whole. Otherwise the missing part is the cause. */
function createNoRecipeError(content: PostContent, videoError?: ImportError): ImportError {
  return (
    videoError ??
    content.video?.speech.error ??
    new ImportError('no_recipe', 'The post holds no recipe')
  );
}

function throwAsImportError(error: unknown): never {
  if (!(error instanceof AiError)) throw error;
  throw new ImportError(error.code === 'refused' ? 'no_recipe' : 'ai_unavailable', error.message);
}

export function createImportPipeline(services: PipelineServices): ImportRunner {
  return {
    async runImport(run) {
      const { content, videoError } = await readPost(services, run);
      run.addLogFields({
        videoError: videoError?.message,
        speechError: content.video?.speech.error?.message,
      });
      if (isEmptyPost(content)) throw createNoRecipeError(content, videoError);

      await run.reportProgress({ stage: 'writing' });
      const task = {
        instructions: IMPORT_PROMPT,
        content: buildImportMessage(content, run.language),
        frameCount: content.video?.frames.length ?? 0,
        signal: run.signal,
      };
      const { reply, report } = await run
        .trackPaidCall(() => writeImportedRecipe(services.chatModel, task))
        .catch(throwAsImportError);
      run.addLogFields({ ...report, frameCount: task.frameCount });
      if (reply.recipe === null) throw createNoRecipeError(content, videoError);
      return { content, recipe: reply.recipe, reply: reply.reply };
    },
  };
}
