/** The user's own files, through the system's pickers. */
export interface Documents {
  /** False if the user backed out. */
  save(file: {
    name: string;
    mimeType: string;
    text: string;
  }): Promise<boolean>;
}
