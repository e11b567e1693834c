import { useNavigation } from '@react-navigation/native';

import type { Audit } from '@app/api/generated';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/IconTile';
import { Row } from '@app/components/Row';
import { countLines } from '@app/domain/audits/counting';
import { formatFraction } from '@app/domain/format';
import { useFocusedAuditLines } from '@app/features/audits/hooks/useFocusedSelector';
import { useAppSelector } from '@app/redux/hooks';
import { selectItemCount, selectOpenAudit } from '@app/redux/selectors';

function OpenAuditRow({ audit }: { audit: Audit }) {
  const navigation = useNavigation();
  const { foundCount, expectedCount } = countLines(useFocusedAuditLines(audit.id));
  return (
    <Row
      title="Count the open audit"
      titleVariant="bodyMedium"
      detail={`${formatFraction(foundCount, expectedCount)} found so far`}
      leading={<IconTile icon="clipboard-check-outline" />}
      hasChevron
      onPress={() => navigation.navigate('AuditScan', { auditId: audit.id })}
    />
  );
}

/** The ways from finding a piece into the other scanning tasks. */
export function ScanShortcuts() {
  const navigation = useNavigation();
  const openAudit = useAppSelector(selectOpenAudit);
  const hasItems = useAppSelector(selectItemCount) > 0;

  return (
    <Group>
      {openAudit && <OpenAuditRow audit={openAudit} />}
      {hasItems && (
        <Row
          title="Move by scanning"
          titleVariant="bodyMedium"
          leading={<IconTile icon="map-marker-right-outline" tone="silver" />}
          hasChevron
          onPress={() => navigation.navigate('MoveByScan')}
        />
      )}
    </Group>
  );
}
