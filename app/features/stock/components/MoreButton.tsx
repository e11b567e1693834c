import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/IconTile';
import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { useAppSelector } from '@app/redux/hooks';
import { selectItemCount } from '@app/redux/selectors';
import { useIsOwner } from '@app/sync/hooks';

interface MenuEntry {
  title: string;
  icon: IconName;
  isAvailable: boolean;
  openScreen: () => void;
}

function useMenuEntries(): MenuEntry[] {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const hasItems = useAppSelector(state => selectItemCount(state) > 0);

  const entries: MenuEntry[] = [
    {
      title: 'Move by scanning',
      icon: 'map-marker-right-outline',
      isAvailable: hasItems,
      openScreen: () => navigation.navigate('MoveByScan'),
    },
    {
      title: 'Print labels',
      icon: 'printer-outline',
      isAvailable: hasItems,
      openScreen: () => navigation.navigate('Labels', {}),
    },
    {
      title: 'Activity',
      icon: 'history',
      isAvailable: isOwner,
      openScreen: () => navigation.navigate('Activity'),
    },
    {
      title: 'Import a spreadsheet',
      icon: 'tray-arrow-down',
      isAvailable: isOwner,
      openScreen: () => navigation.navigate('Import'),
    },
    {
      title: 'Export stock',
      icon: 'tray-arrow-up',
      isAvailable: isOwner && hasItems,
      openScreen: () => navigation.navigate('Export'),
    },
  ];
  return entries.filter(entry => entry.isAvailable);
}

export function MoreButton() {
  const entries = useMenuEntries();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="dots-horizontal-circle-outline"
        label="More"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="More" onClose={() => setIsSheetOpen(false)}>
          {entries.map(({ title, icon, openScreen }) => (
            <Row
              key={title}
              title={title}
              leading={<IconTile icon={icon} />}
              hasChevron
              onPress={() => {
                setIsSheetOpen(false);
                openScreen();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
