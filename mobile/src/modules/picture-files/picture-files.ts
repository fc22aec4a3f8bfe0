/** Local copies of recipe pictures, which outlast the image cache and show offline. */
export interface PictureFiles {
  /** Returns a URI that an image view can load, or null when the picture is not stored. */
  findUri(pictureId: string): Promise<string | null>;
  /** Stores the picture and returns its URI. */
  download(
    pictureId: string,
    request: { url: string; headers: Record<string, string> },
  ): Promise<string>;
  listIds(): Promise<string[]>;
  remove(pictureIds: string[]): Promise<void>;
}
