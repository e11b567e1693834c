import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type NativeSyntheticEvent, StyleSheet, TextInput } from 'react-native';

import { Banner } from '@app/components/Banner';
import { ReaderInputParser, type TagRegistry } from '@app/domain/scanning/ReaderInputParser';
import type { Scan } from '@app/domain/scanning/scans';

interface ReaderFieldProps {
  registry: TagRegistry;
  onScan: (scan: Scan) => void;
}

/** The invisible field that a reader types into. It holds the focus for as long as it is mounted. */
export function ReaderField({ registry, onScan }: ReaderFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const parserRef = useRef<ReaderInputParser>(null);
  const [slowInput, setSlowInput] = useState('');
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    const parser = new ReaderInputParser(registry, {
      onTag: (tag, timestampMs) => reportScan({ source: 'reader', tag, timestampMs }),
      onSlowInput: setSlowInput,
      onClearRequest: () => inputRef.current?.clear(),
    });
    parserRef.current = parser;
    return () => parser.cancelTimeout();
  }, [registry]);

  function handleText(event: NativeSyntheticEvent<{ text: string }>): void {
    parserRef.current?.handleText(event.nativeEvent.text, event.timeStamp);
  }

  return (
    <>
      <TextInput
        ref={inputRef}
        aria-label="Reader input"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        contextMenuHidden
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChange={handleText}
        onSubmitEditing={event => {
          handleText(event);
          parserRef.current?.handleTerminator();
        }}
        onKeyPress={event => {
          if (event.nativeEvent.key === 'Tab') {
            event.preventDefault();
            parserRef.current?.handleTerminator();
          }
        }}
        // Android reports no hardware key presses, so there a Tab shows only as a loss of focus.
        onBlur={() => {
          parserRef.current?.handleTerminator();
          inputRef.current?.focus();
        }}
        style={styles.input}
      />
      {slowInput !== '' && (
        <Banner icon="keyboard-outline" tone="silver" message={slowInput} note="Press Enter" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view without a size.
  input: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
