import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { listItemRejections } from '@app/domain/replica/rejections';
import { useAppSelector } from '@app/redux/hooks';

import { DeletedItemState } from '../components/DeletedItemState';

/** For an item that is not in the stock: it was deleted, or the server refused to add it. */
export function AbsentItemState({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  const rejection = useAppSelector(({ replica }) =>
    listItemRejections(replica.rejectedMutations, itemId).find(
      ({ mutation }) => mutation.type === 'createItem',
    ),
  );
  if (!rejection) {
    return <DeletedItemState />;
  }
  const rejectedMutationId = rejection.mutation.id;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This item couldn’t be added"
      message={rejection.message}
    >
      <Button
        label="Fix item"
        onPress={() => navigation.navigate('ItemForm', { mode: 'fix', rejectedMutationId })}
      />
    </EmptyState>
  );
}
