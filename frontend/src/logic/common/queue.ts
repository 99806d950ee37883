export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one at a time, in order. A failure reaches its own caller and does not stop what follows. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
