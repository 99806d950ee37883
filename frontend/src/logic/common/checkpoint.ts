/**
 * Long work awaits this every few milliseconds. It reports progress, lets the screen draw,
 * and throws `Cancelled` once the user has cancelled.
 */
export type Checkpoint = (done: number, total: number) => Promise<void>;

export const unwatched: Checkpoint = () => Promise.resolve();

export class Cancelled extends Error {}
