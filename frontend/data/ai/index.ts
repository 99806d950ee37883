import { createLocalModel, type LocalModel } from '../../src/logic/ai/localModel';
import { createModelDownload, type ModelDownload } from '../../src/logic/ai/modelDownload';
import type { Database } from '../database/database';
import { createModelAssetStore } from '../database/modelAsset';
import { server } from '../server';
import { loadModel } from './loadModel';
import { modelFile } from './modelFile';

export type Ai = { localModel: LocalModel; modelDownload: ModelDownload };

/** Reads nothing and loads no runtime until a screen asks. */
export function createAi(database: Database): Ai {
  const modelDownload = createModelDownload({
    server,
    file: modelFile,
    store: createModelAssetStore(database),
  });
  return { modelDownload, localModel: createLocalModel(modelDownload, loadModel) };
}
