import { UserError } from '../../src/logic/common/errors';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let isOwner = false;

/** Only one tab can have the database open. The lock is held until the tab closes. */
export function becomeSoleOwner(): Promise<void> {
  return new Promise((resolve, reject) => {
    if (isOwner) return resolve();
    navigator.locks
      .request('library', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        isOwner = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new UserError('Swipe Study is open in another tab. Close that one, then try again.')),
      );
  });
}
