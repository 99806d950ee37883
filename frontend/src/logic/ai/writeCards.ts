import type { DraftCard } from '../library/model';
import type { LocalModel } from './localModel';
import type { Passage } from './passages';
import { folded } from './text';

type Job = {
  passages: Passage[];
  lang: string;
  signal: AbortSignal;
  onProgress: (passagesDone: number) => void;
};

/** A summary and a question for each passage, with no front twice. However it ends, the model is unloaded. */
export async function writeCards(
  model: LocalModel,
  { passages, lang, signal, onProgress }: Job,
): Promise<DraftCard[]> {
  const byFront = new Map<string, DraftCard>();
  try {
    for (const [index, { page, text }] of passages.entries()) {
      onProgress(index);
      const summaries = await model.summarize(text, lang, signal);
      const questions = await model.questions(text, lang, signal);
      for (const card of [...summaries, ...questions]) {
        const front = folded(card.front);
        if (!byFront.has(front)) byFront.set(front, { ...card, sourcePage: page });
      }
    }
    return [...byFront.values()];
  } finally {
    await model.unload();
  }
}
