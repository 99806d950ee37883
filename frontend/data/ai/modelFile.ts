import { DownloadTask, type DownloadTaskOptions, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import type { ModelFile, Transfer } from '../../src/logic/ai/modelPorts';
import { refused, unreachable } from '../../src/logic/common/serverErrors';

const PATH = 'model.gguf';

export const storedModel = (): File => new File(Paths.document, PATH);

/** Android reports every failure as one exception, with the cause in its message. */
function withCause(error: Error): Error {
  const status = /HTTP (\d{3})/.exec(error.message)?.[1];
  if (status) return refused(Number(status));
  return /ENOSPC/.test(error.message) ? error : unreachable();
}

async function receive({ url, from, onProgress, signal }: Transfer): Promise<void> {
  const file = storedModel();
  // Not cancel(): when it lands between two reads, Android never settles the download's promise.
  const stop = (): void => {
    if (task.state === 'active') task.pause();
  };
  const options: DownloadTaskOptions = {
    // A pause that comes before Android has begun is lost, so it is repeated.
    onProgress: ({ bytesWritten }) => (signal.aborted ? stop() : onProgress(bytesWritten)),
  };
  // Android's resume data is the byte offset, so the file's length is enough, even after a crash.
  const task = from
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData: `${from}` }, options)
    : new DownloadTask(url, file, options);
  signal.addEventListener('abort', stop);
  try {
    await (from ? task.resumeAsync() : task.downloadAsync());
  } catch (error) {
    if (!signal.aborted) throw withCause(error as Error);
  } finally {
    signal.removeEventListener('abort', stop);
    task.release();
  }
}

export const modelFile: ModelFile = {
  path: PATH,
  size: async () => (storedModel().exists ? storedModel().size : 0),
  freeBytes: async () => Paths.availableDiskSpace,
  receive,
  // File.md5 would block the JavaScript thread while it reads the whole file.
  md5: async () => {
    const info = await getInfoAsync(storedModel().uri, { md5: true });
    return (info.exists && info.md5) || '';
  },
  remove: async () => {
    if (storedModel().exists) storedModel().delete();
  },
};
