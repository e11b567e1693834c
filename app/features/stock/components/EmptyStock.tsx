import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { useIsOwner } from '@app/sync/hooks';

export function EmptyStock() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  return (
    <EmptyState
      icon="ring"
      tone="gold"
      title="No items yet. Add your first piece."
      message={
        isOwner
          ? 'Scan its tag, or bring your stock in from a spreadsheet.'
          : 'Scan its tag and fill in its details.'
      }
    >
      <Button
        label="Add"
        icon="plus"
        onPress={() => navigation.navigate('ItemForm', { mode: 'create' })}
      />
      {isOwner && (
        <Button
          label="Import a spreadsheet"
          variant="plain"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}
