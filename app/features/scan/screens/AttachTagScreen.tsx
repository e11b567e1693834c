import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import type { Item } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { GroupCell } from '@app/components/Group';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { useToast } from '@app/components/overlays/ToastProvider';
import { ModalScreen } from '@app/components/screen/Screen';
import { SearchBar } from '@app/components/SearchBar';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { Text } from '@app/components/Text';
import { UserFacingError } from '@app/domain/errors';
import { findRecordByTag } from '@app/domain/items/tagIndex';
import type { TagField } from '@app/domain/items/tags';
import { createItemUpdate } from '@app/domain/replica/mutations';
import { searchItems } from '@app/domain/search/searchItems';
import { ItemRow } from '@app/features/items/components/ItemRow';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

const FIELD_NAMES: Record<TagField, string> = { rfidTagId: 'RFID tag', barcodeId: 'barcode' };
const FIELD_SEGMENTS = [
  { value: 'rfidTagId', label: 'As RFID tag' },
  { value: 'barcodeId', label: 'As barcode' },
] as const;

export function AttachTagScreen({ navigation, route }: ScreenProps<'AttachTag'>) {
  const { tag } = route.params;
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const items = useAppSelector(selectItems);
  const [field, setField] = useState(route.params.field);
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(() => searchItems(items, deferredText), [items, deferredText]);

  function confirmReplacement(item: Item): Promise<boolean> {
    return requestConfirmation({
      title: `Replace the ${FIELD_NAMES[field]}?`,
      message: `${item.productCode} has ${item[field]} now. That tag will no longer find it.`,
      confirmLabel: 'Replace tag',
    });
  }

  async function attachTag(item: Item): Promise<void> {
    if (item[field] !== null && !(await confirmReplacement(item))) {
      return;
    }
    // Another phone may have registered the tag since it was scanned.
    const taggedItem = findRecordByTag(selectItems(workspace.store.getState()), tag);
    if (taggedItem) {
      throw new UserFacingError(`Tag already on item ${taggedItem.productCode}`);
    }
    await workspace.queueMutations([createItemUpdate(item, { [field]: tag })]);
    showToast('Tag attached');
    navigation.replace('ItemDetail', { itemId: item.id });
  }

  const emptyState = (
    <EmptyState
      icon={deferredText ? 'magnify' : 'diamond-stone'}
      tone="silver"
      title={deferredText ? 'No matching items' : 'No items yet'}
      message={deferredText ? 'Try its code, or a part of its name.' : undefined}
    >
      <Button
        label="Add item with this tag"
        variant="soft"
        onPress={() =>
          navigation.replace('ItemForm', { mode: 'create', prefilledTag: { field, tag } })
        }
      />
    </EmptyState>
  );

  return (
    <ModalScreen title="Attach tag" isScrollable={false}>
      <Text color="secondaryText" isCentered numberOfLines={3} style={styles.instruction}>
        Choose the item for <Text variant="bodyStrong">{tag}</Text>
      </Text>
      <SegmentedControl segments={FIELD_SEGMENTS} value={field} onChange={setField} />
      <SearchBar placeholder="Code, name or tag" value={searchText} onChangeText={setSearchText} />
      <View style={styles.list}>
        <FlashList
          key={deferredText}
          data={matches}
          keyExtractor={item => item.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={emptyState}
          renderItem={({ item, index }) => (
            <GroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
              <ItemRow item={item} onPress={() => attachTag(item)} />
            </GroupCell>
          )}
        />
      </View>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  instruction: { marginHorizontal: 24, marginBottom: 12 },
  list: { flex: 1, marginTop: 16 },
});
