import { useNavigation } from '@react-navigation/native';

import type { ItemEvent } from '@app/api/generated';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { formatTime, joinDetails } from '@app/domain/format';
import { describeEvent } from '@app/features/items/history/describeEvent';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrencyNote, selectItem } from '@app/redux/selectors';

export function ActivityRow({ event }: { event: ItemEvent }) {
  const navigation = useNavigation();
  const { itemId } = event;
  const itemExists = useAppSelector(state => selectItem(state, itemId) !== undefined);
  const { icon, tone, title } = describeEvent(event, useAppSelector(selectCurrencyNote));

  return (
    <Row
      title={joinDetails(title, event.reason)}
      titleVariant="bodyMedium"
      titleLineCount={3}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron={itemExists}
      onPress={itemExists ? () => navigation.navigate('ItemDetail', { itemId }) : undefined}
    >
      <Text variant="detail" numberOfLines={2}>
        {joinDetails(event.productCode, event.itemName)}
      </Text>
      <Text variant="detail" color="secondaryText">
        {joinDetails(formatTime(event.at), event.userEmail)}
      </Text>
      {event.isConflict && (
        <Text variant="detailMedium" color="warning">
          Conflict: changed on two phones
        </Text>
      )}
    </Row>
  );
}
