import { normalizeTag } from '../items/tags';

const IDLE_TIMEOUT_MS = 100;
const PREFIX_TIMEOUT_MS = 500;
const CONFIRMATION_DELAY_MS = 32;
// Timers fire on frame boundaries, so a delay of up to two frames is no stall.
const MAX_TIMER_LATENESS_MS = 32;
const MIN_UNPAUSED_LENGTH = 3;
const MAX_CONSUMED_LENGTH = 256;
const TERMINATOR = /[\r\n\t]/;

export interface TagRegistry {
  isRegisteredTag(tag: string): boolean;
  /** Whether a longer registered tag begins with `text`. */
  isTagPrefix(text: string): boolean;
}

export interface ReaderInputListener {
  onTag(tag: string, timestampMs: number): void;
  /** Receives input that only a terminator can end, and '' once it has ended. */
  onSlowInput(text: string): void;
  /** Asks for the field to be cleared. The request may be ignored. */
  onClearRequest(): void;
}

/**
 * Splits what a reader in keyboard mode types into a text field into tags.
 *
 * React Native ignores `clear()` while newer keystrokes are in flight, so clearing the field after
 * each tag would merge tags. The text accumulates instead, and the parser skips its consumed prefix.
 */
export class ReaderInputParser {
  private fieldText = '';
  private consumedLength = 0;
  private lastInputAtMs = 0;
  private isSlowInput = false;
  private isClearRequested = false;
  private wasLastTagTerminated = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly registry: TagRegistry,
    private readonly listener: ReaderInputListener,
  ) {}

  /** Takes the field's whole text, and the native timestamp of the event that carried it. */
  handleText(fieldText: string, timestampMs: number): void {
    // A stall of the JS thread hides a pause from the timer, but not from the timestamps. They prove
    // nothing for coalesced keystrokes, and a reader that sends terminators does not need them.
    if (fieldText.length === this.fieldText.length + 1 && !this.wasLastTagTerminated) {
      this.handlePause(timestampMs - this.lastInputAtMs);
    }
    this.lastInputAtMs = timestampMs;
    this.replaceFieldText(fieldText);

    for (const terminatedText of this.getPendingText().split(TERMINATOR).slice(0, -1)) {
      this.consumeTag(terminatedText.length + 1, { isTerminated: true });
    }
    if (this.isSlowInput) {
      this.setSlowInput(this.getPendingText());
    }
    this.startTimeout();
  }

  /** Ends the pending tag, for a terminator that does not appear in the field's text. */
  handleTerminator(): void {
    this.consumeTag(this.getPendingText().length, { isTerminated: true });
    this.requestClearIfConsumed();
  }

  cancelTimeout(): void {
    clearTimeout(this.timer);
  }

  private getPendingText(): string {
    return this.fieldText.slice(this.consumedLength);
  }

  private replaceFieldText(fieldText: string): void {
    const consumedText = this.fieldText.slice(0, this.consumedLength);
    if (!fieldText.startsWith(consumedText)) {
      const isBackspace = !this.isClearRequested && consumedText.startsWith(fieldText);
      this.consumedLength = isBackspace ? fieldText.length : 0;
      this.isClearRequested = false;
    }
    this.fieldText = fieldText;
  }

  private consumeTag(length: number, { isTerminated }: { isTerminated: boolean }): void {
    const tag = normalizeTag(this.getPendingText().slice(0, length));
    this.consumedLength += length;
    this.wasLastTagTerminated = isTerminated;
    if (this.isSlowInput) {
      this.setSlowInput('');
    }
    if (tag) {
      this.listener.onTag(tag, this.lastInputAtMs);
    }
  }

  private setSlowInput(text: string): void {
    this.isSlowInput = text !== '';
    this.listener.onSlowInput(normalizeTag(text));
  }

  private handlePause(durationMs: number): void {
    if (durationMs < IDLE_TIMEOUT_MS || this.isSlowInput) {
      return;
    }
    const pendingText = this.getPendingText();
    const tag = normalizeTag(pendingText);
    if (!tag) {
      return;
    }
    if (tag.length < MIN_UNPAUSED_LENGTH && !this.registry.isRegisteredTag(tag)) {
      this.setSlowInput(pendingText);
    } else if (durationMs >= PREFIX_TIMEOUT_MS || !this.registry.isTagPrefix(tag)) {
      this.consumeTag(pendingText.length, { isTerminated: false });
    }
  }

  private requestClearIfConsumed(): void {
    if (this.consumedLength > MAX_CONSUMED_LENGTH && this.getPendingText() === '') {
      this.isClearRequested = true;
      this.listener.onClearRequest();
    }
  }

  private startTimeout(timeoutMs = IDLE_TIMEOUT_MS, elapsedMs = 0): void {
    const handleTimeout = () => {
      this.handlePause(timeoutMs);
      this.requestClearIfConsumed();
      if (timeoutMs < PREFIX_TIMEOUT_MS && this.getPendingText() !== '') {
        this.startTimeout(PREFIX_TIMEOUT_MS, timeoutMs + CONFIRMATION_DELAY_MS);
      }
    };
    this.cancelTimeout();
    this.timer = setTimeout(() => this.confirmTimeout(handleTimeout), timeoutMs - elapsedMs);
  }

  /**
   * After a stall, an overdue timer can fire before the keystrokes that were queued meanwhile. Only
   * a timer that fires on time shows that there are none.
   */
  private confirmTimeout(onConfirmed: () => void): void {
    const deadlineMs = Date.now() + CONFIRMATION_DELAY_MS + MAX_TIMER_LATENESS_MS;
    this.timer = setTimeout(
      () => (Date.now() > deadlineMs ? this.confirmTimeout(onConfirmed) : onConfirmed()),
      CONFIRMATION_DELAY_MS,
    );
  }
}
