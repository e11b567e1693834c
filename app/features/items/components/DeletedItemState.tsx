import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';

export function DeletedItemState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-can-outline"
      tone="silver"
      title="This item was deleted"
      message="Its tags and codes are free to use again."
    >
      <Button label="Go back" variant="soft" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
