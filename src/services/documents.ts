export interface PickedFile {
  name: string;
  /** Absent for a file over the limit, which is left unread. */
  bytes?: Uint8Array;
}

export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** The user's own files, through the system's pickers. Neither call leaves a copy behind. */
export interface Documents {
  /** Offers files of every type. Undefined if the user backed out. */
  pick(maxBytes: number): Promise<PickedFile | undefined>;
  /** False if the user backed out. */
  save(file: TextFile): Promise<boolean>;
}
