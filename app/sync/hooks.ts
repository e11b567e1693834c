import { createContext, useContext, useSyncExternalStore } from 'react';

import { useAppSelector } from '@app/redux/hooks';
import { selectMembers } from '@app/redux/selectors';

import type { Session, SessionState } from './Session';
import type { Workspace } from './Workspace';

export const SessionContext = createContext<Session | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace requires a WorkspaceContext provider');
  }
  return workspace;
}

export function useIsOwner(): boolean {
  const { user } = useWorkspace();
  return useAppSelector(state =>
    selectMembers(state).some(member => member.userId === user.id && member.role === 'owner'),
  );
}
