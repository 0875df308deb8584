/** One durable folder of photos. Files go by name, since an iOS update changes the folder's path. */
export interface PhotoFiles {
  list(): Promise<string[]>;
  /** The file's local address, or null when there is no such file. */
  locate(name: string): Promise<string | null>;
  copyIn(name: string, sourceUri: string): Promise<void>;
  /** Gives the HTTP status, and writes the file only on success, whole. Rejects when the server is unreachable. */
  download(name: string, path: string, token: string): Promise<number>;
  remove(name: string): Promise<void>;
  /** Frees a picture outside the folder, once it has been copied in. */
  release(sourceUri: string): Promise<void>;
}
