import FileIcon from 'lucide-react-native/icons/file';
import { showDialog } from './dialog-store.ts';

/** Copies the contents first, because the app may delete `file` as soon as the sheet closes. */
async function downloadFile(file: File): Promise<void> {
  const href = URL.createObjectURL(await new Response(file.stream()).blob());
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

/** Resolves to true when the user downloads `file`. */
export async function showFileSheet(title: string, file: File): Promise<boolean> {
  const result = await showDialog<true>({ title, variant: 'sheet' }, (close) => (
    <>
      <div className="file-row">
        <FileIcon color="currentColor" />
        <span>
          <strong>{file.name}</strong>
          <small>
            <output aria-label="File type">{file.type}</output> · {file.size.toLocaleString()} bytes
          </small>
        </span>
      </div>
      <button className="primary" onClick={() => downloadFile(file).then(() => close(true))}>
        Download
      </button>
      <button onClick={() => close(null)}>Cancel</button>
    </>
  ));
  return result !== null;
}

/** Resolves to true when the user sends `text`. */
export async function showTextSheet(text: string): Promise<boolean> {
  const result = await showDialog<true>({ title: 'Share', variant: 'sheet' }, (close) => (
    <>
      <output className="shared-text" aria-label="Shared text">
        {text}
      </output>
      <button className="primary" onClick={() => close(true)}>
        Send
      </button>
      <button onClick={() => close(null)}>Cancel</button>
    </>
  ));
  return result !== null;
}
