import { EmptyState, LoadingState } from '@app/components/EmptyState';
import { ModalScreen } from '@app/components/screen/Screen';
import { DeletedItemState } from '@app/features/items/components/DeletedItemState';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectItemCount } from '@app/redux/selectors';

import { LabelForm } from '../components/LabelForm';
import { useLabelSettings } from '../hooks/useLabelSettings';
import { selectLabelSource } from '../selectors';

function NoItemsState() {
  const hasItems = useAppSelector(state => selectItemCount(state) > 0);
  return (
    <EmptyState
      icon="tag-outline"
      tone="gold"
      title="No items to label"
      message={
        hasItems
          ? 'Nothing matches the stock list’s search and filters. Change them and come back.'
          : 'Add a piece or import your stock list, then print its labels here.'
      }
    />
  );
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const source = useAppSelector(state => selectLabelSource(state, route.params));
  const [settings, saveSettings] = useLabelSettings();

  if (!source?.items.length) {
    return (
      <ModalScreen title="Labels" closeLabel="Close">
        {source ? <NoItemsState /> : <DeletedItemState />}
      </ModalScreen>
    );
  }
  if (!settings) {
    return (
      <ModalScreen title="Labels" closeLabel="Close">
        <LoadingState message="Drawing the labels…" />
      </ModalScreen>
    );
  }
  return (
    <LabelForm
      source={source}
      isSingleItem={route.params.itemId !== undefined}
      settings={settings}
      onChangeSettings={saveSettings}
    />
  );
}
