/** An error whose message is written for the user and is shown as it is. */
export class UserError extends Error {}

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|quota/i;

const DAMAGED = /disk image is malformed|not a database|malformed database schema/i;

const detailOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

export const isDamagedDatabase = (error: unknown): boolean => DAMAGED.test(detailOf(error));

/** The cause of any failure, as a sentence for the user. */
export function explain(error: unknown): string {
  if (error instanceof UserError) return error.message;
  const detail = detailOf(error);
  if (isDamagedDatabase(error))
    return 'The file that holds your cards is damaged. It has been left as it is.';
  if (DISK_FULL.test(detail)) return 'The phone’s storage is full. Free some space and try again.';
  return `Something went wrong: ${detail}`;
}
