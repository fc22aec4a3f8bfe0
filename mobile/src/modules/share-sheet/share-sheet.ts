export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Hands text or a file to other apps. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
