import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@app/components/Chip';
import { TextField } from '@app/components/form/TextField';
import { Text } from '@app/components/Text';
import { findRecordByTag } from '@app/domain/items/tagIndex';
import { normalizeTag, type TagField } from '@app/domain/items/tags';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';

import { IdentifierError } from './IdentifierError';
import { TagReadSplitter } from './TagReadSplitter';
import { CODE_INPUT_PROPS, useItemFormContext } from './useItemFormContext';

interface TagInputProps {
  name: TagField;
  label: string;
  placeholder: string;
  accessory?: ReactNode;
}

/** A tag to type or to read. Of several reads in a row it keeps the first, and offers the last. */
export function TagInput({ name, ...fieldProps }: TagInputProps) {
  const { control, getValues, setText, trigger } = useItemFormContext();
  const [text, reusedTags] = useWatch({ control, name: [name, 'reusedTags'] });
  const [splitter] = useState(() => new TagReadSplitter());
  // The input's text during a further read, which must not reach the form.
  const [bufferedText, setBufferedText] = useState<string | null>(null);
  const [otherTag, setOtherTag] = useState<string | null>(null);
  const tag = normalizeTag(text);
  const previousOwner = useAppSelector(state =>
    reusedTags.includes(tag) ? findRecordByTag(selectItems(state), tag) : undefined,
  );

  function commitText(committedText: string): void {
    setText(name, committedText);
    if (committedText !== '') {
      trigger(name);
    }
  }

  function handleChange(inputText: string): void {
    const isFurtherRead = splitter.handleChange(inputText);
    setBufferedText(isFurtherRead ? inputText : null);
    if (!isFurtherRead) {
      setOtherTag(null);
      setText(name, inputText);
    }
  }

  function handleEnter(inputText: string): void {
    const readTag = splitter.handleEnter(inputText);
    setOtherTag(offeredTag => readTag ?? offeredTag);
    setBufferedText(null);
    commitText(splitter.acceptedText);
    // With a reader the field keeps the focus, or the next Enter would press another control.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }

  function endReading(finalText: string): void {
    splitter.reset();
    setBufferedText(null);
    commitText(normalizeTag(finalText));
  }

  function acceptOtherTag(acceptedTag: string): void {
    setOtherTag(null);
    endReading(acceptedTag);
    Keyboard.dismiss();
  }

  const footer = (otherTag || previousOwner) && (
    <View style={styles.footer}>
      {previousOwner && (
        <Text variant="detail" color="secondaryText">
          Moves from {previousOwner.productCode} when you save.
        </Text>
      )}
      {otherTag ? (
        <>
          <Text role="alert" variant="detail" color="warning">
            Another tag was read too: {otherTag}
          </Text>
          <Chip label="Use that tag" variant="soft" onPress={() => acceptOtherTag(otherTag)} />
        </>
      ) : null}
    </View>
  );

  return (
    <TextField
      control={control}
      name={name}
      value={bufferedText ?? text}
      onChangeText={handleChange}
      onSubmitEditing={event => handleEnter(event.nativeEvent.text)}
      onBlur={() => endReading(getValues(name))}
      // A read then replaces the tag that the field holds.
      selectTextOnFocus
      returnKeyType="done"
      submitBehavior="submit"
      renderError={message => <IdentifierError name={name} message={message} />}
      footer={footer}
      {...CODE_INPUT_PROPS}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start' },
});
