/** Types tags into the focused field, as a reader in keyboard mode does. */

const TAG_INTERVAL_MS = 20;

// React ignores an `input` event after a plain assignment to `value`, which it tracks.
const setInputValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')!.set!;

export async function typeTags(tags: string[]): Promise<void> {
  for (const tag of tags) {
    const input = document.activeElement;
    if (input instanceof HTMLInputElement && input.closest('#phone')) {
      setInputValue.call(input, input.value + tag);
      input.dispatchEvent(new Event('input', { bubbles: true }));
      input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    }
    await new Promise(resolve => setTimeout(resolve, TAG_INTERVAL_MS));
  }
}
