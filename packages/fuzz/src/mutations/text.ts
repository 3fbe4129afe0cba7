import type { Random } from '../random.ts';
import { mutateBytes, type Mutation } from './bytes.ts';

type TextMutation = (text: string, random: Random) => string;

const EDGE_NUMBERS = [
  ...['0', '-0', '-1', '0.5', '90', '-90', '90.0000005', '180', '-180', '360', '-360', '9999'],
  ...['1e308', '-1e308', '1e999', '1e-320', '9007199254740993', 'NaN', 'Infinity', '0x10', ''],
];

export const EDGE_WORDS = [
  ...['', ' ', '\0', '\n', '\u202e', '🌲', '\ufffe', '\\ud800', '\\u0000', '&#0;', '&#xD800;'],
  ...['__proto__', 'constructor', 'null', 'true', '[]', '{}', '../a', "'", '=1+1', 'a'.repeat(300)],
  ...['fid', 'geom', 'rowid', 'layer', 'status', 'tracks', 'gpkg_contents', 'sqlite_master'],
  ...['0000-00-00', '2023-02-29', '2024-13-45T25:61:61Z', '0000-01-01T00:00:00+23:59'],
];

const SYNTAX_TOKENS = [
  ...'<>"\'{}[](),;:.=&\\ \t\r\n01a-',
  ...['<a>', '</a>', '<a/>', '<!--', '<![CDATA[', '<?', '<!a ', ' a="', '&amp;', '""', '{},', 'a,'],
];

/** Enough for an algorithm that takes n² steps to exceed the time limit. */
const MAX_REPEATED_LENGTH = 300_000;

const NUMBER = /-?\d+(?:\.\d+)?/g;
const WORD = /[a-z_]\w*/gi;
/** The content of a string, a cell or an element. */
const VALUE = /(?<=[">,;])[^"<>,;\n]+/g;
/** An element, or a JSON or WKT list or object, without others inside it, or a line. */
const GROUP = /<([\w:]+)[^<>]*>[^<>]*<\/\1>|[[({][^[\](){}]*[\])}],?|^.{1,400}\n/gm;

function replaceMatch(
  text: string,
  pattern: RegExp,
  random: Random,
  replace: (match: string) => string,
): string {
  const matches = [...text.matchAll(pattern)];
  if (matches.length === 0) return text;
  const { 0: match, index } = random.pickItem(matches);
  return text.slice(0, index) + replace(match) + text.slice(index + match.length);
}

function repeatText(text: string, random: Random): string {
  const length = random.pickItem([0, 20, 2000, MAX_REPEATED_LENGTH]);
  return text.repeat(Math.ceil(length / text.length));
}

const replaceNumber: TextMutation = (text, random) =>
  replaceMatch(text, NUMBER, random, () => random.pickItem(EDGE_NUMBERS));

const replaceValue: TextMutation = (text, random) =>
  replaceMatch(text, VALUE, random, () => random.pickItem([...EDGE_WORDS, ...EDGE_NUMBERS]));

/** Renames every use of a word, which keeps start and end tags balanced. */
const renameWord: TextMutation = (text, random) => {
  const words = text.match(WORD) ?? ['a'];
  const name = random.pickItem(random.pickItem([words, EDGE_WORDS]));
  const oldName = random.pickItem(words);
  return text.replace(WORD, (word) => (word === oldName ? name.slice(0, 300) : word));
};

const repeatGroup: TextMutation = (text, random) =>
  replaceMatch(text, GROUP, random, (group) => repeatText(group, random));

const insertTokens: TextMutation = (text, random) => {
  const token = random.pickItem(SYNTAX_TOKENS);
  const tokens = repeatText(token, random) || token;
  return replaceMatch(text, /^|\b/g, random, () => tokens);
};

const repeatRange: TextMutation = (text, random) => {
  const index = random.nextInteger(text.length);
  const range = text.slice(index, index + 1 + random.nextInteger(40)) || ' ';
  return text.slice(0, index) + repeatText(range, random) + text.slice(index + range.length);
};

const TEXT_MUTATIONS = [
  replaceNumber,
  replaceNumber,
  replaceValue,
  replaceValue,
  renameWord,
  repeatGroup,
  insertTokens,
  repeatRange,
];

export const mutateText: Mutation = (bytes, random) =>
  random.nextInteger(10) === 0
    ? mutateBytes(bytes, random)
    : Buffer.from(random.pickItem(TEXT_MUTATIONS)(bytes.toString(), random));
