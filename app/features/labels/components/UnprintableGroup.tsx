import { useNavigation } from '@react-navigation/native';

import { ExpandableRows } from '@app/components/ExpandableRows';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { formatCount, joinDetails } from '@app/domain/format';

import { getLabelTag } from '../drawLabel';
import type { UnprintableItem } from '../labelJobs';
import type { TagProblem } from '../symbols';

const PROBLEM_MESSAGES: Record<TagProblem, string> = {
  tooLong: 'Its tag is too long for this label',
  unsupportedCharacters: 'A barcode can’t hold these letters',
};

export function UnprintableGroup({ entries }: { entries: UnprintableItem[] }) {
  const navigation = useNavigation();
  if (entries.length === 0) {
    return null;
  }
  return (
    <Group
      label="Can’t be printed"
      note={formatCount(entries.length, 'item')}
      footer="Tap an item and give it a new barcode."
    >
      <ExpandableRows
        entries={entries}
        renderRow={({ item, problem }) => (
          <Row
            key={item.id}
            title={joinDetails(item.productCode, item.name)}
            titleLineCount={1}
            leading={<IconTile icon="barcode-off" tone="warning" />}
            hasChevron
            onPress={() => navigation.navigate('ItemForm', { mode: 'edit', itemId: item.id })}
          >
            <Text variant="detail" color="secondaryText" numberOfLines={1}>
              {getLabelTag(item)}
            </Text>
            <Text variant="detail" color="warning">
              {PROBLEM_MESSAGES[problem]}
            </Text>
          </Row>
        )}
      />
    </Group>
  );
}
