import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { GroupedList } from '@app/components/GroupedList';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { formatRecentDateTime } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { useWorkspace } from '@app/sync/hooks';
import { ROW_THUMBNAIL_SIZE } from '@app/theme/metrics';

import { type Change, selectChangeGroups } from '../changeGroups';
import { RefusedChangeRow } from '../components/RefusedChangeRow';
import { selectSyncSummary } from '../selectors';

function StatusGroup() {
  const { label, icon, tone } = useAppSelector(selectSyncSummary);
  const lastSyncedAt = useAppSelector(state => state.replica.lastSyncedAt);
  return (
    <Group footer="Changes are saved on this phone first, and sent whenever there is a connection.">
      <Row
        title={label}
        titleVariant="bodyStrong"
        detail={lastSyncedAt ? `Last sync: ${formatRecentDateTime(lastSyncedAt)}` : undefined}
        leading={<IconTile icon={icon} tone={tone} size={ROW_THUMBNAIL_SIZE} />}
      />
    </Group>
  );
}

function renderChange(change: Change) {
  if (change.type !== 'waiting') {
    return <RefusedChangeRow key={change.key} change={change} />;
  }
  const { icon, title, subject } = change.description;
  return (
    <Row
      title={title}
      titleVariant="bodyMedium"
      detail={subject}
      leading={<IconTile icon={icon} tone="warning" />}
    />
  );
}

export function SyncScreen() {
  const workspace = useWorkspace();
  const groups = useAppSelector(selectChangeGroups);
  return (
    <Screen
      title="Sync"
      backLabel="Back"
      isScrollable={false}
      footer={<Button label="Sync now" icon="sync" onPress={() => workspace.syncNow()} />}
    >
      <GroupedList
        groups={groups}
        getRowKey={change => change.key}
        renderRow={renderChange}
        header={<StatusGroup />}
      />
    </Screen>
  );
}
