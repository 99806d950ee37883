import type { ModelRequest } from './modelPorts';

/** What the model is asked for, and the JSON keys of the card's two sides. */
export type Task = { front: string; back: string; instruction: (language: string) => string };

export const SUMMARY: Task = {
  front: 'topic',
  back: 'summary',
  instruction: (language) =>
    `Summarize the text above in ${language}. Reply in JSON, where "topic" names its subject in a few words and "summary" states its main point in one or two sentences.`,
};

export const QUESTION: Task = {
  front: 'question',
  back: 'answer',
  instruction: (language) =>
    `Write one quiz question in ${language} about a key fact in the text above. Reply in JSON, where "question" is the question and "answer" is its short answer from the text.`,
};

/** Room for the longest passage even if each of its bytes is a token. */
export const CONTEXT_TOKENS = 4096;
const REPLY_TOKENS = 256;

/** The model's chat format, ChatML. The runtime adds the token that begins a text. */
const turn = (role: string, content: string): string => `<|im_start|>${role}\n${content}<|im_end|>\n`;

/** The runtime reads "<|…|>" as a control token, with which a document could end its own turn. */
const asPlainText = (text: string): string => text.replaceAll('<|', '< |');

export function requestFor(task: Task, passage: string, language: string): ModelRequest {
  const system = `You write study flashcards in ${language}, using only facts from the given text.`;
  const user = `Text:\n${asPlainText(passage)}\n\n${task.instruction(language)}`;
  return {
    prompt: `${turn('system', system)}${turn('user', user)}<|im_start|>assistant\n`,
    schema: {
      type: 'object',
      properties: { [task.front]: { type: 'string' }, [task.back]: { type: 'string' } },
      required: [task.front, task.back],
      additionalProperties: false,
    },
    maxTokens: REPLY_TOKENS,
  };
}
