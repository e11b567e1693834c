// ASCII other than letters and digits, white space, and control and text direction characters.
const SEPARATOR_CHARACTERS = /[\x00-/:-@[-`{-\x9f\s\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]+/g;
// A file name has at most 255 bytes, and a character takes up to 4.
const MAX_SEGMENT_LENGTH = 56;

/** Turns the user's text, in any script, into a part of a file name: `A 09/01` > `A-09-01`. */
export function createFileNameSegment(text: string): string {
  const characters = [...text.replace(SEPARATOR_CHARACTERS, '-').replace(/^-/, '')];
  return characters.slice(0, MAX_SEGMENT_LENGTH).join('').replace(/-$/, '');
}
