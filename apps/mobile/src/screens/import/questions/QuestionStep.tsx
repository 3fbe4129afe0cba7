import type { ReadAnswers, ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { PageScrollView } from '../../../ui/Page.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import type { AnsweredQuestion, ImportStep } from '../import-session.ts';
import { ImportPage } from '../ImportPage.tsx';
import { ColumnsInput } from './ColumnsInput.tsx';
import { CrsInput } from './CrsInput.tsx';
import type { QuestionInputProps } from './input-props.ts';
import { DateOrderInput, DecimalSeparatorInput, EncodingInput } from './NotationInputs.tsx';
import { describeQuestion } from './question-text.ts';

function QuestionInput({
  question,
  ...props
}: Omit<QuestionInputProps<never>, 'question'> & { question: ReadQuestion }): ReactNode {
  switch (question.kind) {
    case 'encoding':
      return <EncodingInput question={question} {...props} />;
    case 'sourceCrs':
      return <CrsInput question={question} {...props} />;
    case 'coordinateColumns':
      return <ColumnsInput question={question} {...props} />;
    case 'dateOrder':
      return <DateOrderInput question={question} {...props} />;
    case 'decimalSeparator':
      return <DecimalSeparatorInput question={question} {...props} />;
  }
}

interface QuestionStepProps {
  fileName: string;
  step: ImportStep & { kind: 'question' };
  isFirst: boolean;
  onAnswer: (answered: AnsweredQuestion) => void;
  onBack: () => void;
}

/** Nothing is selected at first, so that no answer is a guess. */
export function QuestionStep({
  fileName,
  step: { question, previousAnswer, isRepeated },
  isFirst,
  onAnswer,
  onBack,
}: QuestionStepProps): ReactNode {
  const [answer, setAnswer] = useState<ReadAnswers>(previousAnswer);
  const { title, detail } = describeQuestion(question);
  return (
    <ImportPage
      onBack={onBack}
      footer={
        <ButtonRow>
          {!isFirst && <Button label="Previous" onPress={onBack} />}
          <Button
            label="Continue"
            variant="primary"
            isDisabled={!(question.kind in answer)}
            onPress={() => onAnswer({ question, answer })}
          />
        </ButtonRow>
      }
    >
      <PageScrollView>
        <View style={styles.texts}>
          <Text variant="captionStrong" color="textSecondary" numberOfLines={1}>
            {fileName}
          </Text>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
          <Text color="textSecondary">{detail}</Text>
        </View>
        {isRepeated && (
          <Notice tone="warning" title="That doesn’t fit the whole file" detail="Choose another." />
        )}
        <QuestionInput question={question} answer={answer} onChange={setAnswer} />
      </PageScrollView>
    </ImportPage>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACE.xs } });
