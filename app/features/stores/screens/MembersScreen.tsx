import { useState } from 'react';

import { type Member, removeMember, updateMember } from '@app/api/generated';
import { Badge } from '@app/components/Badge';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { Group } from '@app/components/Group';
import { useConfirmation } from '@app/components/overlays/OverlayHost';
import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/screen/Screen';
import { formatDate, joinDetails } from '@app/domain/format';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectMembers } from '@app/redux/selectors';
import { useWorkspace } from '@app/sync/hooks';

import { InviteCodeGroup } from '../components/InviteCodeGroup';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../roles';

function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const isSelf = member.userId === workspace.user.id;
  const path = { store_id: member.storeId, user_id: member.userId };

  async function changeRole(role: Member['role']): Promise<void> {
    onClose();
    if (role === member.role) {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: role === 'owner' ? 'Make an owner?' : 'Change to staff?',
      message: `${isSelf ? 'You' : member.email} will ${role === 'owner' ? 'be' : 'no longer be'} able to delete items, close audits and manage members.`,
      confirmLabel: 'Change role',
    });
    if (isConfirmed) {
      await workspace.runOnline(client => updateMember({ client, path, body: { role } }));
    }
  }

  async function removeFromStore(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: 'Remove this member?',
      message: `${member.email} loses access at once, and the invite code changes.`,
      confirmLabel: 'Remove member',
      isDestructive: true,
    });
    if (isConfirmed) {
      await workspace.runOnline(client => removeMember({ client, path }));
    }
  }

  return (
    <Sheet title={member.email} onClose={onClose}>
      {(['staff', 'owner'] as const).map(role => (
        <ChoiceRow
          key={role}
          role="radio"
          title={ROLE_LABELS[role]}
          detail={ROLE_DESCRIPTIONS[role]}
          isChecked={role === member.role}
          onPress={() => changeRole(role)}
        />
      ))}
      {!isSelf && <Row title="Remove from store" titleColor="danger" onPress={removeFromStore} />}
    </Sheet>
  );
}

export function MembersScreen() {
  const { user } = useWorkspace();
  const members = useAppSelector(selectMembers);
  const isOffline = useAppSelector(selectIsOffline);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedMember = members.find(member => member.userId === selectedUserId);

  return (
    <Screen title="Members" backLabel="Settings">
      <InviteCodeGroup />
      <Group
        label="People"
        footer={isOffline ? 'Changing members or the code needs a connection.' : undefined}
      >
        {members.map(({ userId, email, role, joinedAt }) => (
          <Row
            key={userId}
            title={email}
            detail={joinDetails(userId === user.id && 'You', `Joined ${formatDate(joinedAt)}`)}
            trailing={
              <Badge label={ROLE_LABELS[role]} tone={role === 'owner' ? 'accent' : 'silver'} />
            }
            hasChevron={!isOffline}
            onPress={isOffline ? undefined : () => setSelectedUserId(userId)}
          />
        ))}
      </Group>
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedUserId(null)} />
      )}
    </Screen>
  );
}
