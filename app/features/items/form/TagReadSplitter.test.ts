import { TagReadSplitter } from './TagReadSplitter';

it.each([
  ['one read', ['R100'], [null]],
  ['a CRLF terminator', ['R100', 'R100'], [null, null]],
  ['a repeated tag', ['r100', 'r100r100'], [null, null]],
  ['an input that was reset', ['R100', 'R100R101', 'R100R102'], [null, 'R101', 'R102']],
  ['an input that ignored the reset', ['R100', 'R100R101', 'R100R101R102'], [null, 'R101', 'R102']],
  ['Enter in an empty input', ['', 'R100'], [null, null]],
])('finds the further tags for %s', (_name, submittedTexts, expected) => {
  const splitter = new TagReadSplitter();

  expect(submittedTexts.map(text => splitter.handleEnter(text))).toEqual(expected);
});

it.each([
  [['R100R'], [true]],
  [
    ['R10', 'R100', 'R1001'],
    [false, false, false],
  ],
])('after R100 and Enter, treats %j as further reads: %j', (texts, expected) => {
  const splitter = new TagReadSplitter();
  splitter.handleEnter('R100');

  expect(texts.map(text => splitter.handleChange(text))).toEqual(expected);
});
