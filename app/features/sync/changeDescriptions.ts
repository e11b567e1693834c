/** Queued and refused changes in the user's words. */
import type { IconName } from '@app/components/Icon';
import { formatCount, formatInteger, joinDetails, STATUS_LABELS } from '@app/domain/format';
import { getRecord } from '@app/domain/replica/buckets';
import type { Mutation } from '@app/domain/replica/mutations';
import type { StoreData } from '@app/domain/replica/storeData';
import type { QueuedPhoto } from '@app/redux/photoQueueSlice';

export interface ChangeDescription {
  icon: IconName;
  title: string;
  /** The item, location or audit that was changed. */
  subject: string;
}

/** Keeps the order, with all the entries of one audit in one group and anything else alone. */
export function groupByAudit<T>(values: T[], getMutation: (value: T) => Mutation): [T, ...T[]][] {
  const groups = new Map<string, [T, ...T[]]>();
  for (const value of values) {
    const mutation = getMutation(value);
    const key = mutation.type === 'recordAuditEntry' ? mutation.auditId : mutation.id;
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return [...groups.values()];
}

function getItemName(data: StoreData, itemId: string): string {
  const item = getRecord(data.items, itemId);
  return item ? joinDetails(item.name, item.productCode) : 'An item that is not in the stock';
}

export function describePhoto(data: StoreData, { path, itemId }: QueuedPhoto): ChangeDescription {
  return {
    icon: 'camera-outline',
    title: path ? 'Add photo' : 'Remove photo',
    subject: getItemName(data, itemId),
  };
}

/** `count` is the size of the group that `mutation` is the first of. */
export function describeMutation(
  data: StoreData,
  mutation: Mutation,
  count: number,
): ChangeDescription {
  const getLocationName = (id: string) => data.locations[id]?.name ?? 'a deleted location';

  switch (mutation.type) {
    case 'createLocation':
      return { icon: 'map-marker-plus-outline', title: 'Add location', subject: mutation.name };
    case 'createItem':
      return {
        icon: 'plus',
        title: 'Add item',
        subject: joinDetails(mutation.item.name, mutation.item.productCode),
      };
    case 'updateItem': {
      const { locationId, status, ...otherChanges } = mutation.changes;
      const subject = getItemName(data, mutation.itemId);
      const isEdit = Object.keys(otherChanges).length > 0;
      if (locationId && !isEdit) {
        return {
          icon: 'map-marker-right-outline',
          title: `Move to ${getLocationName(locationId)}`,
          subject,
        };
      }
      const title =
        status && !isEdit ? `Mark as ${STATUS_LABELS[status].toLowerCase()}` : 'Edit item';
      return { icon: 'pencil-outline', title, subject };
    }
    case 'adjustQuantity': {
      const { delta, reason, itemId } = mutation;
      const title = `Quantity ${delta > 0 ? '+' : '−'}${formatInteger(Math.abs(delta))}: ${reason}`;
      return { icon: 'plus-minus-variant', title, subject: getItemName(data, itemId) };
    }
    case 'moveItems':
      return {
        icon: 'map-marker-right-outline',
        title: `Move to ${getLocationName(mutation.locationId)}`,
        subject: formatCount(mutation.itemIds.length, 'item'),
      };
    case 'deleteItem':
      return {
        icon: 'trash-can-outline',
        title: 'Delete item',
        subject: getItemName(data, mutation.itemId),
      };
    case 'recordAuditEntry':
      return {
        icon: 'barcode-scan',
        title: formatCount(count, 'scan or count', 'scans and counts'),
        subject: data.audits[mutation.auditId]?.name ?? 'A discarded audit',
      };
  }
}
