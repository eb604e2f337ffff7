interface SharedJsonFile {
  /** The file name without its extension. */
  baseName: string;
  /** The serialized JSON. */
  content: string;
}

/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareJsonFile(file: SharedJsonFile): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): void;
}
