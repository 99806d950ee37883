export type ModelInfo = { bytes: number; md5: string };

/** The model on the app's server. A build that has no server has null in its place. */
export interface ModelServer {
  modelUrl: string;
  licenceUrl: string;
  fetchModelInfo(signal: AbortSignal): Promise<ModelInfo>;
}

export type Transfer = {
  url: string;
  /** The number of bytes already stored. */
  from: number;
  onProgress: (bytesDone: number) => void;
  signal: AbortSignal;
};

/** The model on this device, whole or in part. */
export interface ModelFile {
  path: string;
  /** Zero when there is no file. */
  size(): Promise<number>;
  freeBytes(): Promise<number>;
  /** Adds the rest of the file. An abort keeps what has arrived and is no error. */
  receive(transfer: Transfer): Promise<void>;
  md5(): Promise<string>;
  remove(): Promise<void>;
}

/** A paused download is stored as "downloading", like one that the app's end cut off. */
export type ModelAsset = {
  status: 'downloading' | 'ready' | 'failed';
  bytesDone: number;
  bytesTotal: number;
  path: string | null;
  checksum: string | null;
};

export interface ModelAssetStore {
  /** Null while the model is absent. */
  read(): Promise<ModelAsset | null>;
  write(asset: ModelAsset): Promise<void>;
  clear(): Promise<void>;
}

export type ModelRequest = { prompt: string; schema: object; maxTokens: number };

export interface LoadedModel {
  /** The text that follows the prompt, held to the JSON schema. An abort ends it early, with any result. */
  complete(request: ModelRequest, signal: AbortSignal): Promise<string>;
  unload(): Promise<void>;
}

/** llama.rn on the phone, wllama in a browser. */
export type LoadModel = (contextTokens: number) => Promise<LoadedModel>;
