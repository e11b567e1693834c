/** An item name of 120 characters, the maximum. */
export const LONG_NAME = 'Hand-engraved filigree bangle '.repeat(4).replace(/ $/, 's');
