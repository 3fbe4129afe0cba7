import {
  type CoordinateProblem,
  parseCoordinates,
} from '@offline-mapper/core/geo/coordinate-parser.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useSheets } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextField } from '../../../ui/TextField.tsx';

const EXAMPLE = '47.5012, 10.0034';

const PROBLEM_TEXTS: Record<CoordinateProblem, string> = {
  empty: 'Enter a latitude and a longitude.',
  unrecognized: `These aren’t coordinates. Write them like ${EXAMPLE}.`,
  ambiguous: `This can be read in two ways. Use decimal points, like ${EXAMPLE}. In UTM, write N for north, or the band letter for south.`,
  latitude_out_of_range: 'The latitude comes first, and must be between −90 and 90.',
  longitude_out_of_range: 'The longitude must be between −180 and 180.',
  minutes_or_seconds_out_of_range: 'Minutes and seconds must be less than 60.',
};

interface CoordinatesSheetProps {
  initialPosition: Position | null;
  onSubmit: (position: Position) => void;
}

export function CoordinatesSheet({ initialPosition, onSubmit }: CoordinatesSheetProps): ReactNode {
  const formatter = useFormatter();
  const { hideSheet } = useSheets();
  const initialText = initialPosition ? formatter.formatPosition(initialPosition) : '';
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parseCoordinates(text);

  function submitText(): void {
    setIsSubmitted(true);
    if (!parsed.isValid) return;
    hideSheet();
    // The initial text is rounded, so submitting it would move the point.
    if (text !== initialText) onSubmit(parsed.position);
  }

  return (
    <Sheet
      title="Type coordinates"
      // A stray tap beside the sheet must not drop typed text.
      onClose={text === initialText ? hideSheet : null}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={hideSheet} />
          <Button label="Place point" variant="primary" onPress={submitText} />
        </ButtonRow>
      }
    >
      <TextField
        label="Coordinates"
        value={text}
        placeholder={EXAMPLE}
        error={isSubmitted && !parsed.isValid ? PROBLEM_TEXTS[parsed.reason] : null}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Text variant="caption" color="textSecondary">
        {parsed.isValid && text !== initialText
          ? `Read as ${formatter.formatPosition(parsed.position)}`
          : 'Latitude and longitude, in degrees or as 47 30 04 N, 10 00 12 E. UTM and MGRS work too.'}
      </Text>
    </Sheet>
  );
}
