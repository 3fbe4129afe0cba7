import { useState, type ReactNode } from 'react';
import { useQuery } from '../use-query.ts';
import { ChoiceList, type Choice } from './ChoiceList.tsx';
import type { QuestionProps } from './question-props.ts';

const WGS84_CHOICE: Choice = {
  title: 'Longitude and latitude (WGS 84)',
  caption: 'As a GPS gives them. The coordinates fit this.',
  answers: { sourceCrs: 'EPSG:4326' },
};

export function CrsQuestion({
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
            : 'No system matches. Try fewer words, or the EPSG code.'
        }
        onAnswer={onAnswer}
      />
    </>
  );
}
