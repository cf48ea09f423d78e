/** One file of a pinned revision on the model hub. */
export interface ModelFile {
  repo: string;
  revision: string;
  file: string;
  bytes: number;
  sha256: string;
}

export interface ModelStore {
  /** The models folder. An engine may keep files that it derives here too. */
  folder: string;
  /**
   * The checked local path of each file, downloading what is missing. It stops
   * at the first file that can't be had, with a message that says what to do.
   */
  fetch<const Files extends readonly ModelFile[]>(
    files: Files,
  ): Promise<{ [Index in keyof Files]: string }>;
}
