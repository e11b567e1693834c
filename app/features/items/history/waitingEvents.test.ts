import { buildItem, LOCATION_ID } from '@dev/testing/factories';

import { describeEvent } from './describeEvent';
import { listWaitingEvents } from './waitingEvents';

const LOCATIONS = { [LOCATION_ID]: { name: 'Safe' }, window: { name: 'Window' } };

it('lists the queued changes of one item, newest first, each against the one before', () => {
  const item = buildItem({ quantity: 2 });
  const queue = [
    { type: 'createItem', item },
    { type: 'adjustQuantity', itemId: item.id, delta: -1 },
    { type: 'updateItem', itemId: 'another item', changes: { name: 'Chain' } },
    { type: 'moveItems', itemIds: [item.id], locationId: 'window' },
    { type: 'adjustQuantity', itemId: item.id, delta: -1 },
  ];

  const events = listWaitingEvents(item.id, undefined, queue, LOCATIONS);

  expect(events.map(event => describeEvent(event, 'EUR').title)).toEqual([
    'Status: In stock → Sold',
    'Quantity: 1 → 0',
    'Location: Safe → Window',
    'Quantity: 2 → 1',
    'Added with 2 pieces',
  ]);
});
