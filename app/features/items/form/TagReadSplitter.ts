import { normalizeTag } from '@app/domain/items/tags';

/**
 * Separates the tags that a reader types into one text field. The first Enter fixes the field's
 * tag, and what is appended after it is a further read. The native input ignores a new `value`
 * while keystrokes are in flight, so its text may or may not still hold the earlier reads.
 */
export class TagReadSplitter {
  /** The input's text at the first Enter. Empty before it. */
  acceptedText = '';
  private consumedText = '';

  /** Returns true if `text` extends an accepted tag with a further read, and false for an edit. */
  handleChange(text: string): boolean {
    if (!text.startsWith(this.acceptedText)) {
      this.reset();
    } else if (!text.startsWith(this.consumedText)) {
      this.consumedText = this.acceptedText;
    }
    return this.acceptedText !== '';
  }

  /** Returns the tag that this Enter ends, if it is a further read of a different tag. */
  handleEnter(text: string): string | null {
    if (!this.handleChange(text)) {
      this.acceptedText = text;
    }
    const tag = normalizeTag(text.slice(this.consumedText.length));
    this.consumedText = text;
    return tag !== '' && tag !== normalizeTag(this.acceptedText) ? tag : null;
  }

  reset(): void {
    this.acceptedText = '';
    this.consumedText = '';
  }
}
