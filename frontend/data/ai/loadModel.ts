import type { LoadModel } from '../../src/logic/ai/modelPorts';
import { UserError } from '../../src/logic/common/errors';
import { storedModel } from './modelFile';

export const loadModel: LoadModel = async (contextTokens) => {
  const { initLlama } = await import('llama.rn');
  const context = await initLlama({ model: storedModel().uri, n_ctx: contextTokens, n_gpu_layers: 0 }).catch(
    (error: Error) => {
      throw new UserError(
        `The AI model could not start. It needs a 64-bit phone with some free memory. If it has that, delete the model in Settings and download it again. (${error.message})`,
      );
    },
  );
  return {
    complete: async ({ prompt, schema, maxTokens }, signal) => {
      // This model has recurrent state, which would carry one passage into the next.
      await context.clearCache();
      if (signal.aborted) return '';
      const stop = (): void => void context.stopCompletion();
      signal.addEventListener('abort', stop);
      try {
        const request = { prompt, json_schema: JSON.stringify(schema), n_predict: maxTokens, temperature: 0 };
        return (await context.completion(request)).text;
      } finally {
        signal.removeEventListener('abort', stop);
      }
    },
    unload: () => context.release(),
  };
};
