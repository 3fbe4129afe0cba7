import type { VisualMediaKind } from '@offline-mapper/mobile/services/media.ts';
import FileIcon from 'lucide-react-native/icons/file';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { InputHTMLAttributes, ReactElement } from 'react';
import { fetchSampleFile, SAMPLE_FILES } from '../device/samples.ts';
import { showDialog } from './dialog-store.ts';

interface BrowseRowProps extends Pick<InputHTMLAttributes<unknown>, 'accept' | 'multiple'> {
  onPick: (files: File[]) => void;
}

function BrowseRow({ onPick, ...inputProps }: BrowseRowProps): ReactElement {
  return (
    <label className="file-row">
      <FolderOpen color="currentColor" />
      <strong>Browse this computer…</strong>
      <input
        type="file"
        onChange={(event) => onPick([...(event.target.files ?? [])])}
        {...inputProps}
      />
    </label>
  );
}

export function showFilePicker(title: string): Promise<File | null> {
  return showDialog<File>({ title, variant: 'sheet' }, (close) => (
    <>
      {SAMPLE_FILES.map(({ name, description }) => (
        <button key={name} className="file-row" onClick={() => fetchSampleFile(name).then(close)}>
          <FileIcon color="currentColor" />
          <span>
            <strong>{name}</strong>
            <small>{description}</small>
          </span>
        </button>
      ))}
      <BrowseRow onPick={([file]) => close(file ?? null)} />
      <button onClick={() => close(null)}>Cancel</button>
    </>
  ));
}

export function showLibraryPicker(kind: VisualMediaKind): Promise<File[] | null> {
  return showDialog<File[]>({ title: 'Photo library', variant: 'sheet' }, (close) => (
    <>
      <BrowseRow accept={kind === 'photo' ? 'image/*' : 'video/*'} multiple onPick={close} />
      <button onClick={() => close(null)}>Cancel</button>
    </>
  ));
}
