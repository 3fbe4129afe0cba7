import { WGS84_CODE } from '@offline-mapper/core/geo/crs/crs.ts';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useSheets } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { RadioOptions, type RadioOption } from '../RadioOptions.tsx';
import { CrsSheet } from './CrsSheet.tsx';
import type { QuestionInputProps } from './input-props.ts';
import { getCrsName, QUESTION_LABELS } from './question-text.ts';

const SAMPLE_DIGIT_COUNT = 9;

const WGS84_OPTION = {
  value: WGS84_CODE,
  title: 'WGS 84',
  subtitle: 'Longitude and latitude, as from a GPS. The numbers fit this.',
};

export function CrsInput({
  question: { fitsWgs84, sampleCoordinates },
  answer: { sourceCrs },
  onChange,
}: QuestionInputProps<'sourceCrs'>): ReactNode {
  const { showSheet } = useSheets();
  const selectCrs = (code: string): void => onChange({ sourceCrs: code });
  const options: RadioOption<string>[] = fitsWgs84 ? [WGS84_OPTION] : [];
  if (sourceCrs !== undefined && sourceCrs !== options[0]?.value) {
    options.push({ value: sourceCrs, title: getCrsName(sourceCrs), subtitle: sourceCrs });
  }
  const [x, y] = sampleCoordinates.map((value) => Number(value.toPrecision(SAMPLE_DIGIT_COUNT)));
  return (
    <>
      <Card>
        <ListRow
          title={`X\u00a0${x} · Y\u00a0${y}`}
          subtitle="A position in the file"
          leading={<IconDisc icon={Crosshair} />}
        />
      </Card>
      {options.length > 0 && (
        <RadioOptions
          label={QUESTION_LABELS.sourceCrs}
          options={options}
          selectedValue={sourceCrs}
          onSelect={selectCrs}
        />
      )}
      <Button
        label="Search coordinate systems"
        icon={Search}
        onPress={() => showSheet(<CrsSheet onSelect={selectCrs} />)}
      />
    </>
  );
}
