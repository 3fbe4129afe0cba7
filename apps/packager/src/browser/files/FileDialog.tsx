import { formatCount, formatFileSize } from '@offline-mapper/mobile/text/numbers.ts';
import {
  ArrowUp,
  ChevronRight,
  File,
  Folder,
  FolderOpen,
  FolderX,
  Image,
  Shapes,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { DirectoryEntry, DirectoryListing } from '../../window/protocol.ts';
import { Dialog } from '../ui/Dialog.tsx';
import { useQuery } from '../use-query.ts';
import { ListMessage } from './ListMessage.tsx';

const ICONS = { directory: Folder, imagery: Image, geodata: Shapes, other: File };

interface EntryRowProps {
  entry: DirectoryEntry;
  isSelected: boolean;
  onPress: () => void;
}

function EntryRow({ entry, isSelected, onPress }: EntryRowProps): ReactNode {
  const { name, kind, sizeBytes } = entry;
  const Icon = ICONS[kind];
  if (kind === 'directory') {
    return (
      <button type="button" className="entry" onClick={onPress}>
        <Icon size={20} />
        <span className="entry-name">{name}</span>
        <ChevronRight size={20} className="secondary" />
      </button>
    );
  }
  return (
    <label className={kind === 'other' ? 'entry secondary' : 'entry'}>
      <Icon size={20} />
      <span className="entry-name">{name}</span>
      {sizeBytes !== null && <span className="caption">{formatFileSize(sizeBytes)}</span>}
      <input type="checkbox" aria-label={name} checked={isSelected} onChange={onPress} />
    </label>
  );
}

/** The end of a long path tells most. The frame lets the dialog open first, which gives it a width. */
function scrollToEnd(input: HTMLInputElement | null): void {
  requestAnimationFrame(() => input?.scrollTo({ left: input.scrollWidth }));
}

interface FileDialogProps {
  /** Empty for the directory in which Map Packager was started. */
  directoryPath: string;
  isAfterDrop: boolean;
  onDirectoryChange: (path: string) => void;
  onChoose: (paths: string[]) => void;
  onClose: () => void;
}

/** Browses through the server, because a browser's own picker gives copies rather than paths. */
export function FileDialog(props: FileDialogProps): ReactNode {
  const { directoryPath, isAfterDrop, onDirectoryChange, onChoose, onClose } = props;
  const { result: listing, errorMessage } = useQuery<DirectoryListing>(
    `directory?path=${encodeURIComponent(directoryPath)}`,
  );
  const [selectedPaths, setSelectedPaths] = useState<string[]>([]);
  const entries = errorMessage === null ? (listing?.entries ?? []) : [];
  const mapFilePaths = entries
    .filter(({ kind }) => kind === 'imagery' || kind === 'geodata')
    .map(({ path }) => path);

  function pressEntry({ kind, path }: DirectoryEntry): void {
    if (kind === 'directory') onDirectoryChange(path);
    else if (selectedPaths.includes(path))
      setSelectedPaths(selectedPaths.filter((other) => other !== path));
    else setSelectedPaths([...selectedPaths, path]);
  }

  return (
    <Dialog title="Choose files" className="file-dialog" onClose={onClose}>
      {isAfterDrop && (
        <p className="notice caption">
          Choose the files here instead of dropping them. They are then read where they lie, however
          large.
        </p>
      )}
      <div className="inline">
        <button
          type="button"
          className="icon-button filled"
          aria-label="Parent folder"
          disabled={!listing?.parentPath}
          onClick={() => onDirectoryChange(listing?.parentPath ?? '')}
        >
          <ArrowUp size={20} />
        </button>
        <input
          key={listing?.path}
          ref={scrollToEnd}
          className="input"
          aria-label="Folder"
          spellCheck={false}
          defaultValue={listing?.path}
          onKeyDown={({ key, currentTarget }) =>
            key === 'Enter' && onDirectoryChange(currentTarget.value)
          }
        />
      </div>
      <nav className="chips" aria-label="Places">
        {listing?.shortcuts.map(({ name, path }) => (
          <button key={path} type="button" className="chip" onClick={() => onDirectoryChange(path)}>
            {name}
          </button>
        ))}
        {mapFilePaths.length > 1 && (
          <button
            type="button"
            className="link-button"
            onClick={() => setSelectedPaths([...new Set([...selectedPaths, ...mapFilePaths])])}
          >
            Select all map files
          </button>
        )}
      </nav>
      <div key={listing?.path} className="entries">
        {entries.map((entry) => (
          <EntryRow
            key={entry.path}
            entry={entry}
            isSelected={selectedPaths.includes(entry.path)}
            onPress={() => pressEntry(entry)}
          />
        ))}
        {entries.length === 0 && (
          <ListMessage
            icon={errorMessage === null ? FolderOpen : FolderX}
            text={errorMessage ?? (listing ? 'This folder is empty.' : 'Loading…')}
          />
        )}
      </div>
      <footer className="spread">
        <p className="caption">
          Companion files, such as .prj, .dbf and world files, are included for you.
        </p>
        <button
          type="button"
          className="button primary"
          disabled={selectedPaths.length === 0}
          onClick={() => {
            onChoose(selectedPaths);
            onClose();
          }}
        >
          Add {selectedPaths.length > 0 ? formatCount(selectedPaths.length, 'file') : 'files'}
        </button>
      </footer>
    </Dialog>
  );
}
