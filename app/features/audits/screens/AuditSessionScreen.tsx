import { useDeferredValue, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Audit } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { EmptyState, LoadingState } from '@app/components/EmptyState';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/screen/Screen';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectAudit, selectIsOffline } from '@app/redux/selectors';
import { useIsOwner } from '@app/sync/hooks';

import { formatClosing } from '../auditText';
import { LineSearchBar } from '../components/LineSearch';
import { SessionLines } from '../components/SessionLines';
import { SessionMenu } from '../components/SessionMenu';
import { SessionProgressCard } from '../components/SessionProgressCard';
import { type AuditEnding, useAuditEnding } from '../hooks/useAuditEnding';
import { useFocusedAuditLines, useFocusedSelector } from '../hooks/useFocusedSelector';

function OpenAuditScreen({ audit, ending }: { audit: Audit; ending: AuditEnding }) {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOffline = useAppSelector(selectIsOffline);
  const lines = useFocusedAuditLines(audit.id);
  // Null while the search bar is hidden.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? '');
  const isSearching = query !== null;

  return (
    <Screen
      title={audit.name}
      backLabel="Audits"
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={isSearching ? 'End search' : 'Search this audit'}
            onPress={() => setQuery(isSearching ? null : '')}
          />
          {isOwner && <SessionMenu audit={audit} onDiscard={ending.confirmAndDiscard} />}
        </>
      }
      footerNote={isOwner && isOffline ? 'Closing the audit needs a connection.' : undefined}
      footer={[
        isOwner && (
          <Button
            key="close"
            label="Close audit"
            variant="soft"
            isDisabled={isOffline}
            onPress={ending.confirmAndClose}
          />
        ),
        <Button
          key="scan"
          label="Scan"
          icon="barcode-scan"
          onPress={() => navigation.navigate('AuditScan', { auditId: audit.id })}
        />,
      ]}
    >
      {isSearching && <LineSearchBar autoFocus value={query} onChangeText={setQuery} />}
      <SessionLines
        lines={lines}
        query={deferredQuery}
        header={!isSearching && <SessionProgressCard lines={lines} />}
      />
    </Screen>
  );
}

/** For an audit that another phone has closed, or discarded if `audit` is undefined. */
function EndedState({ audit }: { audit: Audit | undefined }) {
  const navigation = useNavigation<ScreenProps<'AuditSession'>['navigation']>();
  return audit ? (
    <EmptyState
      icon="clipboard-check-outline"
      title="This audit is closed"
      message={`Closed ${formatClosing(audit)}.`}
    >
      <Button
        label="Open report"
        onPress={() => navigation.replace('AuditReport', { auditId: audit.id })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="clipboard-remove-outline"
      tone="silver"
      title="This audit was discarded"
      message="An owner discarded it. The stock has not changed."
    >
      <Button
        label="Back to audits"
        onPress={() => navigation.popTo('Tabs', { screen: 'Audits' })}
      />
    </EmptyState>
  );
}

export function AuditSessionScreen({ route }: ScreenProps<'AuditSession'>) {
  const { auditId } = route.params;
  const audit = useFocusedSelector(state => selectAudit(state, auditId));
  const ending = useAuditEnding(auditId);

  if (audit?.status === 'open' && !ending.progressMessage) {
    return <OpenAuditScreen audit={audit} ending={ending} />;
  }
  return (
    <Screen title={audit?.name} backLabel="Audits">
      {ending.progressMessage ? (
        <LoadingState message={ending.progressMessage} />
      ) : (
        <EndedState audit={audit} />
      )}
    </Screen>
  );
}
