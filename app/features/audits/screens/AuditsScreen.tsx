import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import type { Audit } from '@app/api/generated';
import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { GroupLabel } from '@app/components/Group';
import { Screen } from '@app/components/screen/Screen';
import { Text } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { useAppSelector } from '@app/redux/hooks';
import { selectAudits } from '@app/redux/selectors';
import { useIsOwner } from '@app/sync/hooks';
import { ROW_PADDING, SCREEN_MARGIN } from '@app/theme/metrics';

import { AuditCard, OpenAuditCard } from '../components/AuditCard';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { selectStartBlockedReason } from '../selectors';

function AuditList({ audits, note }: { audits: Audit[]; note: string | undefined }) {
  const openAudit = audits.find(audit => audit.status === 'open');
  const pastAudits = audits.filter(audit => audit !== openAudit);
  return (
    <FlashList
      data={pastAudits}
      keyExtractor={audit => audit.id}
      renderItem={({ item: audit }) => <AuditCard audit={audit} />}
      ListHeaderComponent={
        <>
          {openAudit && <OpenAuditCard audit={openAudit} />}
          {note ? (
            <Text variant="detail" color="secondaryText" style={styles.note}>
              {note}
            </Text>
          ) : null}
          {pastAudits.length > 0 && (
            <View style={styles.pastLabel}>
              <GroupLabel label="Past audits" />
            </View>
          )}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

export function AuditsScreen() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const audits = useFocusedSelector(selectAudits);
  const blockedReason = useAppSelector(selectStartBlockedReason);
  const openNewAudit = () => navigation.navigate('NewAudit');
  const ownerMessage =
    blockedReason ?? 'Count your stock against the records, and keep the report.';

  return (
    <Screen
      title="Audits"
      hasLargeTitle
      isScrollable={audits.length === 0}
      actions={
        isOwner && (
          <TextButton
            label="New audit"
            isDisabled={Boolean(blockedReason)}
            onPress={openNewAudit}
          />
        )
      }
    >
      {audits.length > 0 ? (
        <AuditList audits={audits} note={isOwner ? blockedReason : undefined} />
      ) : (
        <EmptyState
          icon="clipboard-check-outline"
          title="No audits yet."
          message={isOwner ? ownerMessage : 'When an owner starts one, you can count here.'}
        >
          {isOwner && !blockedReason && (
            <Button label="Start your first audit" onPress={openNewAudit} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: SCREEN_MARGIN + ROW_PADDING, marginBottom: 12 },
  pastLabel: { marginTop: 8 },
});
