import { useState } from 'react';

import type { Audit } from '@app/api/generated';
import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/IconTile';
import { Sheet } from '@app/components/overlays/Sheet';
import { Row } from '@app/components/Row';
import { useAppSelector } from '@app/redux/hooks';
import { selectIsOffline, selectLocationsById } from '@app/redux/selectors';

import { formatAuditPeriod, formatScope } from '../auditText';

const MAX_SCOPE_NAME_COUNT = 10;

interface SessionMenuProps {
  audit: Audit;
  onDiscard: () => Promise<void>;
}

/** The owner's menu of the open audit. */
export function SessionMenu({ audit, onDiscard }: SessionMenuProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const locationsById = useAppSelector(selectLocationsById);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="dots-horizontal-circle-outline"
        label="More"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={audit.name} onClose={() => setIsOpen(false)}>
          <Row
            title={formatAuditPeriod(audit)}
            detail={audit.startedByEmail}
            leading={<IconTile icon="clock-outline" tone="silver" />}
          />
          <Row
            title={formatScope(audit, locationsById, MAX_SCOPE_NAME_COUNT)}
            titleLineCount={0}
            leading={<IconTile icon="map-marker-outline" />}
          />
          <Row
            title="Discard audit"
            titleColor="danger"
            detail={isOffline ? 'Needs a connection' : 'For an audit that was started by mistake'}
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            isDisabled={isOffline}
            onPress={() => {
              setIsOpen(false);
              return onDiscard();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
