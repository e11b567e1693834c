import { EmptyState } from '@app/components/EmptyState';
import { ModalScreen } from '@app/components/screen/Screen';

/** Staff have no link to these screens, but an owner's role can change while one is open. */
export function OwnerOnlyScreen({ title }: { title: string }) {
  return (
    <ModalScreen title={title} closeLabel="Close">
      <EmptyState
        icon="lock-outline"
        tone="silver"
        title="For owners only"
        message="Ask an owner of this store to import or export the stock."
      />
    </ModalScreen>
  );
}
