import { Cancelled } from '../common/checkpoint';
import { UserError } from '../common/errors';
import { createQueue } from '../common/queue';
import type { DraftCard } from '../library/model';
import { AI_LANGUAGES, findAiLanguage } from './languages';
import type { ModelDownload } from './modelDownload';
import type { LoadedModel, LoadModel } from './modelPorts';
import { CONTEXT_TOKENS, QUESTION, requestFor, SUMMARY, type Task } from './prompts';
import { cardsIn } from './reply';

type WriteCards = (text: string, lang: string, signal: AbortSignal) => Promise<DraftCard[]>;

/** The first request loads the model, which then stays in memory until `unload`. */
export interface LocalModel {
  summarize: WriteCards;
  questions: WriteCards;
  unload(): Promise<void>;
}

export const UNSUPPORTED_LANGUAGE = `The AI does not know this language. It knows ${AI_LANGUAGES.map(({ name }) => name).join(', ')}.`;
export const NOT_READY = 'The AI needs a one-time download of about 230 MB.';

export function createLocalModel(
  download: Pick<ModelDownload, 'restore' | 'state'>,
  load: LoadModel,
): LocalModel {
  // A cancelled run may still be ending when the next one begins.
  const inTurn = createQueue();
  let loaded: LoadedModel | null = null;

  const writer =
    (task: Task): WriteCards =>
    (text, lang, signal) =>
      inTurn(async () => {
        const language = findAiLanguage(lang);
        if (!language) throw new UserError(UNSUPPORTED_LANGUAGE);
        await download.restore();
        if (download.state.get().status !== 'ready') throw new UserError(NOT_READY);
        try {
          if (!signal.aborted) loaded ??= await load(CONTEXT_TOKENS);
          if (loaded && !signal.aborted) {
            const reply = await loaded.complete(requestFor(task, text, language.name), signal);
            if (!signal.aborted) return cardsIn(reply, task, text);
          }
        } catch (error) {
          if (!signal.aborted) throw error;
        }
        throw new Cancelled();
      });

  return {
    summarize: writer(SUMMARY),
    questions: writer(QUESTION),
    unload: () =>
      inTurn(async () => {
        const model = loaded;
        loaded = null;
        await model?.unload();
      }),
  };
}
