import { Keyboard, StyleSheet, View } from 'react-native';
import { StackActions, useNavigation } from '@react-navigation/native';

import { Chip } from '@app/components/Chip';
import { FieldError } from '@app/components/form/FieldFrame';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { findDuplicates } from '@app/domain/items/itemRules';
import { isReusableTag } from '@app/domain/items/tagReuse';
import { normalizeTag, type TagField } from '@app/domain/items/tags';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';

import { useItemFormContext } from './useItemFormContext';

// Extends one line of text to the minimum touch size.
const LINK_HIT_SLOP = 13;

interface IdentifierErrorProps {
  name: TagField | 'productCode' | 'productNo';
  message: string;
}

/** The error of a tag or a code. If another item has the value, it links to that item. */
export function IdentifierError({ name, message }: IdentifierErrorProps) {
  const navigation = useNavigation();
  const { getValues, setValue, trigger } = useItemFormContext();
  const values = getValues();
  const duplicate = findDuplicates(useAppSelector(selectItems), {
    ...values,
    id: '',
    barcodeId: normalizeTag(values.barcodeId),
    rfidTagId: normalizeTag(values.rfidTagId),
  }).find(candidate => candidate.field === name && candidate.message === message);
  if (!duplicate) {
    return <FieldError>{message}</FieldError>;
  }
  const { id: itemId, productCode } = duplicate.otherItem;

  function openOtherItem(): void {
    Keyboard.dismiss();
    // The form stays mounted below, with everything that was typed.
    navigation.dispatch(StackActions.push('ItemDetail', { itemId }));
  }

  function reuseTag(): void {
    const reusedTags = [...getValues('reusedTags'), normalizeTag(getValues(name))];
    setValue('reusedTags', reusedTags, { shouldDirty: true });
    trigger(name);
  }

  return (
    <>
      <Touchable role="link" aria-label={message} hitSlop={LINK_HIT_SLOP} onPress={openOtherItem}>
        <FieldError>
          {message.slice(0, -productCode.length)}
          <Text variant="detailMedium" color="danger" style={styles.link}>
            {productCode}
          </Text>
        </FieldError>
      </Touchable>
      {isReusableTag(duplicate) && (
        <View style={styles.reuseOffer}>
          <Chip label="Reuse this tag" variant="soft" onPress={reuseTag} />
          <Text variant="detail" color="secondaryText">
            That item is sold.
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  reuseOffer: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
});
