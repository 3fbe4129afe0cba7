import type { ReadAnswers, ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import { ChevronRight } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../ui/Dialog.tsx';
import { useQuery } from '../use-query.ts';

interface Choice {
  title: string;
  caption: string;
  answers: ReadAnswers;
}

interface QuestionProps<Kind extends ReadQuestion['kind'] = ReadQuestion['kind']> {
  fileName: string;
  question: ReadQuestion & { kind: Kind };
  isForImagery: boolean;
  onAnswer: (answers: ReadAnswers) => void;
}

export const QUESTION_TITLES: Record<ReadQuestion['kind'], string> = {
  sourceCrs: 'Which coordinate system?',
  encoding: 'Which text looks right?',
  coordinateColumns: 'Which columns hold the position?',
  dateOrder: 'How are the dates written?',
  decimalSeparator: 'How are the numbers written?',
};

const VALUE_CHOICES: Record<'dateOrder' | 'decimalSeparator', Choice[]> = {
  dateOrder: [
    { title: 'Day first', caption: '01/02/2024 is 1 February', answers: { dateOrder: 'dayFirst' } },
    {
      title: 'Month first',
      caption: '01/02/2024 is January 2',
      answers: { dateOrder: 'monthFirst' },
    },
  ],
  decimalSeparator: [
    {
      title: 'Decimal point',
      caption: '1.500 is one and a half',
      answers: { decimalSeparator: '.' },
    },
    {
      title: 'Decimal comma',
      caption: '1,500 is one and a half',
      answers: { decimalSeparator: ',' },
    },
  ],
};

const WGS84_CHOICE: Choice = {
  title: 'Longitude and latitude (WGS 84)',
  caption: 'As a GPS gives them. The coordinates fit this.',
  answers: { sourceCrs: 'EPSG:4326' },
};

function ChoiceList(props: {
  choices: Choice[];
  emptyText?: string;
  onAnswer: QuestionProps['onAnswer'];
}): ReactNode {
  return (
    <div className="entries">
      {props.choices.map(({ title, caption, answers }, index) => (
        <button key={index} type="button" className="entry" onClick={() => props.onAnswer(answers)}>
          <span className="row-text">
            <strong>{title}</strong>
            <span className="caption">{caption}</span>
          </span>
          <ChevronRight size={20} className="secondary" />
        </button>
      ))}
      {props.choices.length === 0 && <p className="entries-message">{props.emptyText}</p>}
    </div>
  );
}

function CrsQuestion({
  fileName,
  question,
  isForImagery,
  onAnswer,
}: QuestionProps<'sourceCrs'>): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  const { result } = useQuery<{ code: string; name: string }[]>(
    `crs?query=${encodeURIComponent(query)}`,
  );
  const matches = (result ?? []).map(({ code, name }) => ({
    title: name,
    caption: code,
    answers: { sourceCrs: code },
  }));
  // A system without an EPSG code can be pasted as WKT.
  if (query.includes('[')) {
    matches.push({ title: 'Use this definition', caption: 'WKT', answers: { sourceCrs: query } });
  }
  const suggestions = question.fitsWgs84 ? [WGS84_CHOICE] : [];
  return (
    <>
      <p className="secondary">
        {question.reason === 'missing'
          ? `${fileName} doesn’t say which one it uses.`
          : `${fileName} can’t be placed with ${question.crsName ?? 'the one that it names'}.`}{' '}
        Whoever made the file can tell you.
        {isForImagery && ' Your choice applies to every image that lacks one.'}
      </p>
      <input
        className="input"
        type="search"
        aria-label="Name or EPSG code"
        placeholder="Name or EPSG code, such as UTM 33N or 27700"
        data-initial-focus
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <ChoiceList
        choices={query === '' ? suggestions : matches}
        emptyText={
          query === ''
            ? 'Search for the system, then check on the map where the file lies.'
            : 'No system matches.'
        }
        onAnswer={onAnswer}
      />
    </>
  );
}

function ColumnQuestion({ question, onAnswer }: QuestionProps<'coordinateColumns'>): ReactNode {
  const [x, setX] = useState<string | null>(null);
  const [y, setY] = useState<string | null>(null);
  const renderSelect = (label: string, onChange: (name: string) => void): ReactNode => (
    <label className="field">
      {label}
      <select
        className="input"
        defaultValue={-1}
        onChange={({ target }) => onChange(question.columns[Number(target.value)]?.name ?? '')}
      >
        <option value={-1} disabled>
          Choose a column
        </option>
        {question.columns.map(({ name, sampleValue }, index) => (
          <option key={index} value={index}>{`${name} (${sampleValue})`}</option>
        ))}
      </select>
    </label>
  );
  return (
    <>
      {renderSelect('Longitude or easting', setX)}
      {renderSelect('Latitude or northing', setY)}
      <button
        type="button"
        className="button primary"
        disabled={x === null || y === null || x === y}
        onClick={() => x !== null && y !== null && onAnswer({ coordinateColumns: { x, y } })}
      >
        Use these columns
      </button>
      {renderSelect('Or one column with shapes as text (WKT)', (wkt) =>
        onAnswer({ coordinateColumns: { wkt } }),
      )}
    </>
  );
}

function Question(props: QuestionProps): ReactNode {
  const { fileName, question, onAnswer } = props;
  switch (question.kind) {
    case 'sourceCrs':
      return <CrsQuestion {...props} question={question} />;
    case 'coordinateColumns':
      return <ColumnQuestion {...props} question={question} />;
    case 'encoding': {
      const choices = question.options.map(({ encoding, sampleValues }) => ({
        title: sampleValues.join(', '),
        caption: encoding,
        answers: { encoding },
      }));
      return (
        <>
          <p className="secondary">The letters in {fileName} can be read in several ways.</p>
          <ChoiceList choices={choices} onAnswer={onAnswer} />
        </>
      );
    }
    default:
      return (
        <>
          <p className="secondary">
            “{question.sampleValue}” in the column “{question.columnName}” can be read in two ways.
          </p>
          <ChoiceList choices={VALUE_CHOICES[question.kind]} onAnswer={onAnswer} />
        </>
      );
  }
}

export function QuestionDialog({
  onClose,
  ...props
}: QuestionProps & { onClose: () => void }): ReactNode {
  const { kind } = props.question;
  return (
    <Dialog
      title={QUESTION_TITLES[kind]}
      className={kind === 'sourceCrs' ? 'search-dialog' : undefined}
      onClose={onClose}
    >
      <Question {...props} />
    </Dialog>
  );
}
