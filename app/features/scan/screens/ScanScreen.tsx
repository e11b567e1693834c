import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { findRecordByTag } from '@app/domain/items/tagIndex';
import type { Scan } from '@app/domain/scanning/scans';
import { useAppStore } from '@app/redux/hooks';
import { selectItems } from '@app/redux/selectors';

import { Scanner } from '../components/Scanner';
import { ScanShortcuts } from '../components/ScanShortcuts';
import { UnregisteredTagSheet } from '../components/UnregisteredTagSheet';
import { useScanFeedback } from '../hooks/useScanFeedback';

/** Find mode: a scan opens its item. */
export function ScanScreen() {
  const navigation = useNavigation();
  const store = useAppStore();
  const { feedbackKind, giveFeedback } = useScanFeedback();
  const [unregisteredScan, setUnregisteredScan] = useState<Scan | null>(null);

  useEffect(() => navigation.addListener('blur', () => setUnregisteredScan(null)), [navigation]);

  function openScannedItem(scan: Scan): void {
    // The rest of a burst can arrive after its first match, before the scanner has stopped.
    if (!navigation.isFocused()) {
      return;
    }
    const item = findRecordByTag(selectItems(store.getState()), scan.tag);
    if (item) {
      giveFeedback('success', item.name);
      navigation.navigate('ItemDetail', { itemId: item.id });
    } else if (scan.tag !== unregisteredScan?.tag) {
      giveFeedback('warning', 'Tag not registered');
      setUnregisteredScan(scan);
    }
  }

  return (
    <Scanner
      title="Scan"
      feedbackKind={feedbackKind}
      onScan={openScannedItem}
      footer={<ScanShortcuts />}
      sheet={
        unregisteredScan && (
          <UnregisteredTagSheet scan={unregisteredScan} onClose={() => setUnregisteredScan(null)} />
        )
      }
    />
  );
}
