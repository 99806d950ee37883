/** A file that the user chose. Nothing is read until `read`, so a file that is too large costs nothing. */
export type PickedFile = {
  name: string;
  /** In bytes. 0 where the file's source does not say, as some cloud drives don't. */
  size: number;
  read(): Promise<Uint8Array>;
};

/** Opens the system's file picker. Gives null when the user backs out. */
export type PickFile = (mimeTypes: string[]) => Promise<PickedFile | null>;
