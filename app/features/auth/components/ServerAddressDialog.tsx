import { createApiClient } from '@app/api/client';
import { getHealth } from '@app/api/generated';
import { PromptDialog } from '@app/components/overlays/PromptDialog';
import { useToast } from '@app/components/overlays/ToastProvider';
import { serverUrlSchema } from '@app/domain/accounts';
import { UserFacingError } from '@app/domain/errors';
import { useSession } from '@app/sync/hooks';

async function checkConnection(serverUrl: string): Promise<void> {
  const response = await getHealth({ client: createApiClient({ serverUrl }) }).catch(() => null);
  if (response?.data.service !== 'vitrine') {
    throw new UserFacingError(
      'No Vitrine server answers there. Check the address and your connection.',
    );
  }
}

export function ServerAddressDialog({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const showToast = useToast();

  async function connectToServer(serverUrl: string): Promise<void> {
    await checkConnection(serverUrl);
    await session.changeServerUrl(serverUrl);
    showToast('Connected');
  }

  return (
    <PromptDialog
      title="Your server"
      message="The address at which your store’s Vitrine server runs."
      label="Server address"
      initialText={session.serverUrl}
      inputProps={{ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
      schema={serverUrlSchema}
      submitLabel="Connect"
      onSubmit={connectToServer}
      onClose={onClose}
    />
  );
}
