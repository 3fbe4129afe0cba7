import type { Choice } from '@offline-mapper/core/model/field.ts';
import { createChoice } from '@offline-mapper/core/model/layer-template.ts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStorage } from '../../state/app-context.ts';
import { describeLabelProblem } from '../../text/layers.ts';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { useFontScale } from '../../ui/primitives.ts';
import { TextField } from '../../ui/TextField.tsx';
import { SPACE, TEXT_STYLES } from '../../ui/tokens.ts';
import type { FieldForm } from './use-field-form.ts';

interface ChoiceEditorProps {
  form: FieldForm;
  /** These can be renamed but not removed, because features may have them as their value. */
  storedChoices: readonly Choice[];
}

export function ChoiceEditor({ form, storedChoices }: ChoiceEditorProps): ReactNode {
  const { crypto } = useStorage();
  const [addedChoiceId, setAddedChoiceId] = useState<string | null>(null);
  const { draft, result, isSubmitted, updateDraft } = form;
  const { choices } = draft;
  // Levels a remove button with its input, which is below a label.
  const paddingTop = (TEXT_STYLES.captionStrong.lineHeight + SPACE.sm) * useFontScale();

  function addChoice(): void {
    const choice = createChoice('', crypto);
    setAddedChoiceId(choice.id);
    updateDraft({ choices: [...choices, choice] });
  }

  function renameChoice(id: string, label: string): void {
    updateDraft({ choices: choices.map((choice) => (choice.id === id ? { id, label } : choice)) });
  }

  return (
    <View style={styles.list}>
      {choices.map(({ id, label }, index) => {
        const problem = isSubmitted ? result.choiceProblems[id] : undefined;
        const isLast = index === choices.length - 1;
        return (
          <View key={id} style={styles.row}>
            <View style={styles.input}>
              <TextField
                label={`Choice ${index + 1}`}
                value={label}
                error={problem && describeLabelProblem(problem, 'choice')}
                autoFocus={id === addedChoiceId}
                returnKeyType={isLast ? 'next' : 'done'}
                onChangeText={(text) => renameChoice(id, text)}
                onSubmitEditing={isLast && label.trim() !== '' ? addChoice : undefined}
              />
            </View>
            {!storedChoices.some((choice) => choice.id === id) && (
              <View style={{ paddingTop }}>
                <IconButton
                  icon={X}
                  label={`Remove choice ${index + 1}`}
                  variant="plain"
                  onPress={() =>
                    updateDraft({ choices: choices.filter((other) => other.id !== id) })
                  }
                />
              </View>
            )}
          </View>
        );
      })}
      {result.isChoiceMissing && (
        <Labeled label="Choices" error={isSubmitted ? 'Add at least one choice.' : null} />
      )}
      <Button label="Add choice" icon={Plus} onPress={addChoice} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.xs },
  input: { flex: 1 },
});
