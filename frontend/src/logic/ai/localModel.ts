import { Cancelled } from '../common/checkpoint';
import { UserError } from '../common/errors';
import { createQueue } from '../common/queue';
import type { DraftCard } from '../library/model';
import { AI_LANGUAGE_NAMES, findAiLanguage } from './languages';
import type { ModelDownload } from './modelDownload';
import type { LoadedModel, LoadModel } from './modelPorts';
import { CONTEXT_TOKENS, questionRequest, summaryRequest } from './prompts';
import { questionCards, summaryCards } from './reply';

type WriteCards = (text: string, lang: string, signal: AbortSignal) => Promise<DraftCard[]>;

/** The first request loads the model, which then stays in memory until `unload`. */
export interface LocalModel {
  summarize: WriteCards;
  questions: WriteCards;
  unload(): Promise<void>;
}

export const UNSUPPORTED_LANGUAGE = `The AI does not know this language. It knows ${AI_LANGUAGE_NAMES}.`;
export const NOT_READY = 'The AI needs a one-time download of about 230 MB.';

export function createLocalModel(
  download: Pick<ModelDownload, 'restore' | 'state'>,
  load: LoadModel,
): LocalModel {
  // A cancelled run may still be ending when the next one begins.
  const inTurn = createQueue();
  let loaded: LoadedModel | null = null;

  const writer =
    (requestFor: typeof questionRequest, cardsIn: typeof questionCards): WriteCards =>
    (text, lang, signal) =>
      inTurn(async () => {
        const language = findAiLanguage(lang);
        if (!language) throw new UserError(UNSUPPORTED_LANGUAGE);
        await download.restore();
        if (download.state.get().status !== 'ready') throw new UserError(NOT_READY);
        const request = requestFor(text, language.name);
        if (!request) return [];
        try {
          if (!signal.aborted) loaded ??= await load(CONTEXT_TOKENS);
          if (loaded && !signal.aborted) {
            const reply = await loaded.complete(request, signal);
            if (!signal.aborted) return cardsIn(reply, text);
          }
        } catch (error) {
          if (!signal.aborted) throw error;
        }
        throw new Cancelled();
      });

  return {
    summarize: writer(summaryRequest, summaryCards),
    questions: writer(questionRequest, questionCards),
    unload: () =>
      inTurn(async () => {
        const model = loaded;
        loaded = null;
        await model?.unload();
      }),
  };
}
