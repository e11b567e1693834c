import { type ReactNode, useEffect, useState } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { WorkspaceContext } from './hooks';
import type { Workspace } from './Workspace';

// The sync loop decides what "offline" means, and each screen offers its own retry.
const QUERY_DEFAULTS = { queries: { networkMode: 'always', retry: false } } as const;

interface WorkspaceProviderProps {
  workspace: Workspace;
  children: ReactNode;
}

export function WorkspaceProvider({ workspace, children }: WorkspaceProviderProps) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <WorkspaceContext value={workspace}>
      <ReduxProvider store={workspace.store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ReduxProvider>
    </WorkspaceContext>
  );
}
