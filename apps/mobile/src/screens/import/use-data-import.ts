import { useMapImport, type DataTarget } from '../catalog/use-map-import.tsx';

interface DataImport {
  /** Opens the file picker, then the Import screen. A picked map goes to the catalog instead. */
  pickData: (target: DataTarget) => void;
}

export function useDataImport(): DataImport {
  return { pickData: useMapImport().pickFile };
}
