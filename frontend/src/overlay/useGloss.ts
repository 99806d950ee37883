import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { GlossedWord, Lesson } from '../logic/library/model';

/** The popover of the card that a sentence is on. */
export type GlossControls = {
  shown: GlossedWord | null;
  show: (word: GlossedWord, lesson: Lesson, target: View) => void;
  close: () => void;
};

export const GlossContext = createContext<GlossControls>({ shown: null, show: () => {}, close: () => {} });

export const useGloss = (): GlossControls => use(GlossContext);
