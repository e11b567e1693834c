import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Location } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { Chip } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { Sheet } from '@app/components/overlays/Sheet';
import { useToast } from '@app/components/overlays/ToastProvider';
import { ModalScreen } from '@app/components/screen/Screen';
import { ScreenFooter } from '@app/components/screen/ScreenFooter';
import { useDiscardGuard } from '@app/components/screen/useDiscardGuard';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { formatCount, formatInteger } from '@app/domain/format';
import {
  createMoveMutations,
  getTrayEntryKey,
  listMovableItemIds,
  type TrayEntry,
} from '@app/domain/scanning/trayMoves';
import { DestinationRows } from '@app/features/locations/components/DestinationRows';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems, selectLocations } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { ResultsSheet } from '../components/ResultsSheet';
import { Scanner } from '../components/Scanner';
import { TrayEntryRow } from '../components/TrayEntryRow';
import { useScanFeedback } from '../hooks/useScanFeedback';
import { useTrayScans } from '../hooks/useTrayScans';

function TrayTotals({ scannedCount, movedCount }: { scannedCount: number; movedCount: number }) {
  return (
    <View accessible style={styles.totals}>
      <Text variant="number" isTabular>
        {formatInteger(scannedCount)} scanned
      </Text>
      {scannedCount > movedCount && (
        <Text variant="control" color="secondaryText" isTabular>
          {formatInteger(scannedCount - movedCount)} won’t move
        </Text>
      )}
    </View>
  );
}

export function MoveByScanScreen({ navigation }: ScreenProps<'MoveByScan'>) {
  const workspace = useWorkspace();
  const showToast = useToast();
  const insets = useSafeAreaInsets();
  const items = useAppSelector(selectItems);
  const [destinationId, setDestinationId] = useState<string | null>(null);
  const [isChangingDestination, setIsChangingDestination] = useState(false);
  const destination = useAppSelector(selectLocations).find(({ id }) => id === destinationId);

  const { feedbackKind, giveFeedback } = useScanFeedback();
  const { entries, addScan, removeEntry } = useTrayScans(giveFeedback);
  const allowClosing = useDiscardGuard(entries.length > 0);
  const renderEntry = useCallback(
    ({ item }: { item: TrayEntry }) => (
      <TrayEntryRow entry={item} destinationId={destinationId} onRemove={removeEntry} />
    ),
    [destinationId, removeEntry],
  );

  function selectDestination(locationId: string): void {
    setDestinationId(locationId);
    setIsChangingDestination(false);
  }

  async function moveItems(itemIds: string[], { id, name }: Location): Promise<void> {
    await workspace.queueMutations(createMoveMutations(itemIds, id));
    showToast(`${formatCount(itemIds.length, 'item')} moved to ${name}`);
    allowClosing();
    navigation.goBack();
  }

  if (!destination) {
    return (
      <ModalScreen title="Move by scanning">
        <Group label="Move to" footer="Then scan the pieces. Nothing moves until you confirm.">
          <DestinationRows onSelect={selectDestination} />
        </Group>
      </ModalScreen>
    );
  }

  const itemIds = listMovableItemIds(entries, items, destination.id);
  return (
    <>
      <Scanner
        title="Moving"
        leading={<TextButton label="Cancel" color="text" onPress={() => navigation.goBack()} />}
        feedbackKind={feedbackKind}
        isPaused={isChangingDestination}
        onScan={addScan}
        accessory={
          <Chip
            label={`To ${destination.name}`}
            variant="filled"
            trailingIcon="chevron-down"
            onPress={() => setIsChangingDestination(true)}
          />
        }
        sheet={
          <ResultsSheet
            header={<TrayTotals scannedCount={entries.length} movedCount={itemIds.length} />}
            emptyMessage={`Scan each piece that goes to ${destination.name}.`}
            data={entries}
            keyExtractor={getTrayEntryKey}
            renderItem={renderEntry}
          />
        }
      />
      <ScreenFooter
        bottomInset={insets.bottom}
        buttons={
          <Button
            label={`Move ${itemIds.length > 0 ? formatCount(itemIds.length, 'item') : 'items'}`}
            isDisabled={itemIds.length === 0}
            onPress={() => moveItems(itemIds, destination)}
          />
        }
      />
      {isChangingDestination && (
        <Sheet title="Move to" onClose={() => setIsChangingDestination(false)}>
          <DestinationRows selectedId={destination.id} onSelect={selectDestination} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
