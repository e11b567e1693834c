import { FlashList } from '@shopify/flash-list';

import { Button } from '@app/components/Button';
import { Group, GroupCell, GroupLabel } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { formatRecentDateTime } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { useWorkspace } from '@app/sync/hooks';

import { RefusedChangeRow } from '../components/RefusedChangeRow';
import { selectSyncSummary } from '../selectors';
import { selectSyncRows, type SyncRow } from '../syncRows';

function StatusGroup() {
  const { label, icon, tone } = useAppSelector(selectSyncSummary);
  const lastSyncedAt = useAppSelector(state => state.replica.lastSyncedAt);
  return (
    <Group footer="Changes are saved on this phone first, and sent whenever there is a connection.">
      <Row
        title={label}
        titleVariant="bodyStrong"
        detail={lastSyncedAt ? `Last sync: ${formatRecentDateTime(lastSyncedAt)}` : undefined}
        leading={<IconTile icon={icon} tone={tone} size={52} />}
      />
    </Group>
  );
}

function renderRow({ item: row }: { item: SyncRow }) {
  if (row.type === 'label') {
    return <GroupLabel label={row.key} />;
  }
  const { icon, title, subject } = row.description;
  return (
    <GroupCell isFirst={row.isFirst} isLast={row.isLast}>
      {row.type === 'waiting' ? (
        <Row
          title={title}
          titleVariant="bodyMedium"
          detail={subject}
          leading={<IconTile icon={icon} tone="warning" />}
        />
      ) : (
        <RefusedChangeRow key={row.key} change={row} />
      )}
    </GroupCell>
  );
}

export function SyncScreen() {
  const workspace = useWorkspace();
  const rows = useAppSelector(selectSyncRows);
  return (
    <Screen
      title="Sync"
      backLabel="Back"
      isScrollable={false}
      footer={<Button label="Sync now" icon="sync" onPress={() => workspace.syncNow()} />}
    >
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListHeaderComponent={StatusGroup}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
