export type ModelInfo = { bytes: number; md5: string };

/** The model on the app's server. A build that has no server has null in its place. */
export interface ModelServer {
  modelUrl: string;
  fetchModelInfo(signal: AbortSignal): Promise<ModelInfo>;
}
