import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { FieldError } from '@app/components/form/FieldFrame';
import { IconTile } from '@app/components/IconTile';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { Row } from '@app/components/Row';
import { useAppSelector } from '@app/redux/hooks';
import { rejectionsDiscarded } from '@app/redux/replicaSlice';
import { selectAudit, selectItem } from '@app/redux/selectors';
import type { RootState } from '@app/redux/store';
import { useWorkspace } from '@app/sync/hooks';
import { ROW_PADDING } from '@app/theme/metrics';

import type { RefusedChange } from '../changeGroups';
import { ResendDialog } from './ResendDialog';

/** A change to an item or an audit that is gone can only be discarded. */
function selectIsFixable(state: RootState, change: RefusedChange): boolean {
  const target = change.type === 'refusedPhoto' ? change.photo : change.rejections[0].mutation;
  if ('itemId' in target) {
    return selectItem(state, target.itemId) !== undefined;
  }
  return !('auditId' in target) || selectAudit(state, target.auditId) !== undefined;
}

export function RefusedChangeRow({ change }: { change: RefusedChange }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const isFixable = useAppSelector(state => selectIsFixable(state, change));
  const [isResending, setIsResending] = useState(false);
  const { icon, title, subject } = change.description;

  function startFix(): void {
    if (change.type === 'refusedPhoto') {
      navigation.navigate('ItemForm', { mode: 'edit', itemId: change.photo.itemId });
      return;
    }
    const { id, type } = change.rejections[0].mutation;
    if (type === 'createItem' || type === 'updateItem') {
      navigation.navigate('ItemForm', { mode: 'fix', rejectedMutationId: id });
    } else {
      setIsResending(true);
    }
  }

  async function discardChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `${title}\n${subject}`,
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (change.type === 'refusedPhoto') {
      await workspace.photos.removeQueuedPhoto(change.photo);
    } else {
      workspace.store.dispatch(rejectionsDiscarded(change.rejections));
    }
  }

  return (
    <>
      <Row
        title={title}
        titleVariant="bodyMedium"
        detail={subject}
        leading={<IconTile icon={icon} tone="danger" />}
      >
        <FieldError>{change.message}</FieldError>
      </Row>
      <View style={styles.buttons}>
        {isFixable && (
          <Button label="Fix" variant="soft" onPress={startFix} style={styles.button} />
        )}
        <Button label="Discard" variant="danger" onPress={discardChange} style={styles.button} />
      </View>
      {isResending && change.type === 'refusedMutations' && (
        <ResendDialog rejections={change.rejections} onClose={() => setIsResending(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8, paddingHorizontal: ROW_PADDING, paddingBottom: 12 },
  button: { flex: 1, minHeight: 44 },
});
