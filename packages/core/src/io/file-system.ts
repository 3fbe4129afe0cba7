export interface FileReader {
  /** Returns up to `lengthBytes` from the current offset. An empty result means end of file. */
  read(lengthBytes: number): Promise<Uint8Array>;
  /** Moves the offset. Only the app's own files can seek; a picked file may be a pipe. */
  seek(offsetBytes: number): Promise<void>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends all of `bytes`. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A file outside the app's directories, handed over by a picker, the camera or the microphone. */
export interface ExternalFile {
  /** Opaque location that `FileSystem.openReader` accepts. */
  uri: string;
  name: string;
  mime: string | null;
  /** Null when the provider does not report a size. */
  sizeBytes: number | null;
}

/** File access by absolute path with `/` separators and without a trailing separator. */
export interface FileSystem {
  /** Permanent storage. Its path can change between launches, so rows store relative paths. */
  readonly documentDirectory: string;
  /** Storage that the operating system may evict. */
  readonly cacheDirectory: string;
  /** Returns null when no file exists at `path`. */
  getSizeBytes(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Returns the names of the entries, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates the directory and its parents. Succeeds when it exists. */
  createDirectory(path: string): Promise<void>;
  /** Opens an absolute path or the `uri` of an `ExternalFile`. */
  openReader(pathOrUri: string): Promise<FileReader>;
  /** Creates or truncates the file. Its directory must exist. */
  openWriter(path: string): Promise<FileWriter>;
  /** Renames a file. `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Succeeds when nothing exists at `path`. */
  delete(path: string): Promise<void>;
  /** Deletes the temporary copy that the system made for an `ExternalFile`, if it made one. */
  releaseExternalFile(uri: string): Promise<void>;
}
