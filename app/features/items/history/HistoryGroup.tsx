import { useState } from 'react';

import type { ItemEvent } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Spinner } from '@app/components/Spinner';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import type { PressHandler } from '@app/components/usePressAction';
import { formatRecentDateTime, joinDetails } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote, selectIsOffline } from '@app/redux/selectors';

import { describeEvent } from './describeEvent';
import { useItemHistory } from './useItemHistory';
import type { WaitingEvent } from './waitingEvents';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 30;
const WAITING_LABEL = 'Waiting to sync';

function EventRow({ event }: { event: ItemEvent | WaitingEvent }) {
  const { icon, tone, title } = describeEvent(event, useAppSelector(selectCurrencyNote));
  const isSynced = 'userEmail' in event;
  return (
    <Row
      title={title}
      titleVariant="bodyMedium"
      titleLineCount={0}
      leading={<IconTile icon={icon} tone={isSynced ? tone : 'warning'} />}
    >
      {event.reason ? <Text variant="detail">Reason: {event.reason}</Text> : null}
      <Text variant="detail" color="secondaryText">
        {joinDetails(formatRecentDateTime(event.at), isSynced ? event.userEmail : WAITING_LABEL)}
      </Text>
      {isSynced && event.isConflict && (
        <Text variant="detailMedium" color="warning">
          Conflict: changed on two phones. The last one to sync stands.
        </Text>
      )}
    </Row>
  );
}

function WaitingPhotoRow({ itemId }: { itemId: string }) {
  const photo = useAppSelector(({ replica }) =>
    replica.photoQueue.find(queued => queued.itemId === itemId && !queued.rejectionMessage),
  );
  return (
    photo && (
      <Row
        title={photo.path ? 'New photo' : 'Photo removed'}
        titleVariant="bodyMedium"
        detail={WAITING_LABEL}
        leading={<IconTile icon="camera-outline" tone="warning" />}
      />
    )
  );
}

function LoadErrorRow({ onRetry }: { onRetry: PressHandler }) {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Row
      title={isOffline ? 'Earlier changes show once you are online' : 'History couldn’t be loaded'}
      titleColor="secondaryText"
      titleLineCount={0}
      leading={<IconTile icon="cloud-off-outline" tone="silver" />}
      action={!isOffline && <TextButton label="Try again" onPress={onRetry} />}
    />
  );
}

/** The item's changes, newest first, starting with those that this phone has not sent yet. */
export function HistoryGroup({ itemId }: { itemId: string }) {
  const { waitingEvents, query } = useItemHistory(itemId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const events = [...waitingEvents, ...(query.data ?? [])];

  return (
    <Group label="History">
      <WaitingPhotoRow itemId={itemId} />
      {events.slice(0, rowCount).map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.length > rowCount && (
        <Row
          title="Show earlier changes"
          titleColor="accent"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
      {query.isLoading && (
        <Row title="Loading history…" titleColor="secondaryText" trailing={<Spinner />} />
      )}
      {query.isError && <LoadErrorRow onRetry={() => query.refetch()} />}
      {query.isSuccess && events.length === 0 && (
        <Row title="No changes yet" titleColor="secondaryText" />
      )}
    </Group>
  );
}
