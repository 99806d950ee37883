import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../components/useServices';
import type { Passage } from '../../logic/ai/passages';
import { writeCards } from '../../logic/ai/writeCards';
import { explain } from '../../logic/common/errors';
import type { DraftCard } from '../../logic/library/model';

export type AiRun =
  | { status: 'off' }
  | { status: 'writing'; passagesDone: number }
  | { status: 'written'; cardCount: number }
  | { status: 'failed'; reason: string };

type Input = {
  lang: string;
  passages: Passage[];
  onCards: (cards: DraftCard[]) => void;
  onBusy: (busy: boolean) => void;
};

/** Writes cards while switched on. Switching off, or another text or language, stops it and takes its cards back. */
export function useAiCards({ lang, passages, onCards, onBusy }: Input): [AiRun, (on: boolean) => void] {
  const { localModel } = useServices();
  const [asked, setAsked] = useState<Pick<Input, 'lang' | 'passages'> | null>(null);
  const [run, setRun] = useState<AiRun>({ status: 'off' });
  if (asked && (asked.lang !== lang || asked.passages !== passages)) setAsked(null);

  const report = useEffectEvent((next: AiRun, cards?: DraftCard[]) => {
    setRun(next);
    onBusy(next.status === 'writing');
    if (cards) onCards(cards);
  });

  useEffect(() => {
    if (!asked) return;
    const controller = new AbortController();
    const { signal } = controller;
    const tell = (next: AiRun, cards?: DraftCard[]): void => {
      if (!signal.aborted) report(next, cards);
    };
    const onProgress = (passagesDone: number): void => tell({ status: 'writing', passagesDone });
    writeCards(localModel, { ...asked, signal, onProgress }).then(
      (cards) => tell({ status: 'written', cardCount: cards.length }, cards),
      (error) => tell({ status: 'failed', reason: explain(error) }),
    );
    return () => {
      tell({ status: 'off' }, []);
      controller.abort();
    };
  }, [asked, localModel]);

  return [run, (on) => setAsked(on ? { lang, passages } : null)];
}
