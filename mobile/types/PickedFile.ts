/** The properties that the image picker's and the document picker's assets share. `file` exists only in browsers. */
export interface PickedFile {
  uri: string;
  mimeType?: string;
  file?: File;
}
