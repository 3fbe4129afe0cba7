/** The file at `directory/name`, which becomes the entry `name`. */
export interface ArchiveFile {
  /** Holds no file besides those that are listed with it. */
  directory: string;
  /** A relative path with `/` separators. */
  name: string;
}

export interface ArchiveOptions {
  /** False to copy the files as they are, which is several times faster. */
  isCompressed: boolean;
  /** Aborting it rejects with the failure `cancelled`. */
  signal?: AbortSignal;
}

export interface ExtractOptions {
  /** An entry that outgrows this is stopped soon afterwards, not at once. */
  maxSizeBytes: number;
  /** Aborting it rejects with the failure `cancelled`. */
  signal?: AbortSignal;
}

/** Compression is the host's work, because Hermes deflates only about 4 MB/s. */
export interface Archiver {
  /**
   * Creates a ZIP archive at `path`, with ZIP64 records where it needs them. Directories keep their
   * order, but the files of one directory may not. A failure can leave a partial file.
   */
  createZip(files: readonly ArchiveFile[], path: string, options: ArchiveOptions): Promise<void>;
  /**
   * Extracts the archive at `path`, whose only entry is `file` and is deflated. Rejects if the
   * checksum differs. The headers are trusted, so the archive must be one that the app wrote. A
   * failure can leave a partial file and an empty archive.
   */
  extractZip(path: string, file: ArchiveFile, options: ExtractOptions): Promise<void>;
}
