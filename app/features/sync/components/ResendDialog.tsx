import { Button } from '@app/components/Button';
import { Dialog } from '@app/components/overlays/Dialog';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { createLocationNameSchema } from '@app/domain/locations';
import type { Mutation, RejectedMutation } from '@app/domain/replica/mutations';
import { listRelatedRejections, replaceRefusedMutation } from '@app/domain/replica/rejections';
import { useAppSelector } from '@app/redux/hooks';
import { selectLocations } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

interface ResendDialogProps {
  /** One refused change, or all the refused entries of an audit. */
  rejections: [RejectedMutation, ...RejectedMutation[]];
  onClose: () => void;
}

/** Fixes a refused change that has no form, and queues it with its record's other refused changes. */
export function ResendDialog({ rejections, onClose }: ResendDialogProps) {
  const { mutation, message } = rejections[0];
  const workspace = useWorkspace();
  const locations = useAppSelector(selectLocations);
  const allRejections = useAppSelector(state => state.replica.rejectedMutations);

  function queueAgain(fixedMutation: Mutation): Promise<unknown> {
    const related =
      rejections.length > 1 ? rejections : listRelatedRejections(allRejections, rejections[0]);
    return workspace.queueMutations(
      replaceRefusedMutation(related, mutation, [fixedMutation]),
      related,
    );
  }

  switch (mutation.type) {
    case 'createLocation':
      return (
        <PromptDialog
          title="Fix the location"
          message={message}
          label="Location name"
          initialText={mutation.name}
          schema={createLocationNameSchema(locations)}
          submitLabel="Send again"
          onSubmit={name => queueAgain({ ...mutation, name })}
          onClose={onClose}
        />
      );
    case 'moveItems':
      return (
        <Sheet title="Move to" onClose={onClose}>
          {locations.map(({ id, name }) => (
            <Row
              key={id}
              title={name}
              onPress={() => queueAgain({ ...mutation, locationId: id })}
            />
          ))}
        </Sheet>
      );
    default:
      return (
        <Dialog
          title="Send this again?"
          message={`${message} If that has been put right, it can be sent again.`}
          onDismiss={onClose}
        >
          <Button label="Send again" onPress={() => queueAgain(mutation)} />
          <Button label="Cancel" variant="plain" onPress={onClose} />
        </Dialog>
      );
  }
}
