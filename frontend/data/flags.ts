import { z } from 'zod';
import { NO_PROGRESS, type Progress } from '../src/logic/breaks/progress';
import { UserError } from '../src/logic/common/errors';
import type { ReportProblem } from '../src/logic/common/problems';
import { DEFAULT_CHOICES, type Choices } from '../src/logic/settings/settings';

/** The part of async storage that the app uses. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type FlagValues = Pick<Choices, 'tutorialDone' | 'paused' | 'a11yConsentAt'> & {
  breakState: Progress;
  problem: string | null;
};

type Flag<Value> = { title: string; shape: z.ZodType<Value>; initial: Value };

const count = z.int().nonnegative();

const FLAGS: { [Name in keyof FlagValues]: Flag<FlagValues[Name]> } = {
  tutorialDone: { title: 'tutorial mark', shape: z.boolean(), initial: DEFAULT_CHOICES.tutorialDone },
  paused: { title: 'pause switch', shape: z.boolean(), initial: DEFAULT_CHOICES.paused },
  a11yConsentAt: { title: 'consent', shape: z.nullable(z.number()), initial: DEFAULT_CHOICES.a11yConsentAt },
  problem: { title: 'error message', shape: z.nullable(z.string()), initial: null },
  breakState: {
    title: 'time to the next break',
    shape: z.object({
      status: z.enum(['counting', 'cowShown', 'inBreak', 'extended']),
      accumulatedSec: count,
      cardsShown: count,
      mooed: z.boolean(),
      startedAt: z.nullable(z.number()),
    }),
    initial: NO_PROGRESS,
  },
};

export type Flags = {
  read<Name extends keyof FlagValues>(name: Name): Promise<FlagValues[Name]>;
  write<Name extends keyof FlagValues>(name: Name, value: FlagValues[Name]): Promise<void>;
  clear(): Promise<void>;
};

export function createFlags(store: KeyValues, reportProblem: ReportProblem): Flags {
  return {
    async read(name) {
      const { title, shape, initial } = FLAGS[name];
      const text = await store.getItem(name);
      try {
        return text === null ? initial : shape.parse(JSON.parse(text));
      } catch {
        reportProblem(
          `The saved ${title} was damaged and starts afresh.`,
          new UserError('Your cards are safe.'),
        );
        await store.removeItem(name);
        return initial;
      }
    },
    write: (name, value) => store.setItem(name, JSON.stringify(value)),
    clear: async () => void (await Promise.all(Object.keys(FLAGS).map((name) => store.removeItem(name)))),
  };
}
