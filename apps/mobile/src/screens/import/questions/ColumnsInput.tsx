import type { CoordinateColumns } from '@offline-mapper/core/formats/reading/questions.ts';
import { useState, type ReactNode } from 'react';
import { useSheets } from '../../../state/app-context.ts';
import { LinkRow } from '../../../ui/LinkRow.tsx';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import { RadioOptions, RadioSheet, type RadioOption } from '../RadioOptions.tsx';
import type { QuestionInputProps } from './input-props.ts';

type Layout = 'axes' | 'pair' | 'wkt';

/** In the `pair` layout, `x` is the one column that holds both coordinates. */
interface Selection {
  layout: Layout;
  x?: string;
  y?: string;
  wkt?: string;
}

const LAYOUT_OPTIONS: RadioOption<Layout>[] = [
  { value: 'axes', title: 'Two columns', subtitle: 'One for each coordinate' },
  { value: 'pair', title: 'One column', subtitle: 'Latitude and longitude together' },
  { value: 'wkt', title: 'Shapes as text (WKT)', subtitle: 'Such as POINT (4.6 51.2)' },
];

const COLUMN_ROLES: Record<Layout, { key: 'x' | 'y' | 'wkt'; label: string }[]> = {
  axes: [
    { key: 'x', label: 'Longitude or easting' },
    { key: 'y', label: 'Latitude or northing' },
  ],
  pair: [{ key: 'x', label: 'Coordinates' }],
  wkt: [{ key: 'wkt', label: 'Shape' }],
};

function toSelection(columns: CoordinateColumns | undefined): Selection {
  if (columns === undefined) return { layout: 'axes' };
  if ('wkt' in columns) return { layout: 'wkt', ...columns };
  return { layout: columns.x === columns.y ? 'pair' : 'axes', ...columns };
}

function toColumns({ layout, x, y, wkt }: Selection): CoordinateColumns | null {
  if (layout === 'wkt') return wkt ? { wkt } : null;
  if (layout === 'pair') return x ? { x, y: x } : null;
  return x && y ? { x, y } : null;
}

export function ColumnsInput({
  question,
  answer,
  onChange,
}: QuestionInputProps<'coordinateColumns'>): ReactNode {
  const { showSheet } = useSheets();
  const [selection, setSelection] = useState(() => toSelection(answer.coordinateColumns));
  const columnOptions = question.columns.map(({ name, sampleValue }) => ({
    value: name,
    title: name,
    subtitle: sampleValue || 'Empty',
  }));

  function changeSelection(next: Selection): void {
    setSelection(next);
    const coordinateColumns = toColumns(next);
    onChange(coordinateColumns ? { coordinateColumns } : {});
  }

  return (
    <>
      <RadioOptions
        label="Layout"
        options={LAYOUT_OPTIONS}
        selectedValue={selection.layout}
        onSelect={(layout) => layout !== selection.layout && changeSelection({ layout })}
      />
      <RowGroup>
        {COLUMN_ROLES[selection.layout].map(({ key, label }) => {
          const column = columnOptions.find(({ value }) => value === selection[key]);
          return (
            <LinkRow
              key={key}
              title={label}
              subtitle={column ? `${column.title} · ${column.subtitle}` : 'Choose a column'}
              onPress={() =>
                showSheet(
                  <RadioSheet
                    label={label}
                    options={columnOptions}
                    selectedValue={selection[key]}
                    onSelect={(name) => changeSelection({ ...selection, [key]: name })}
                  />,
                )
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
