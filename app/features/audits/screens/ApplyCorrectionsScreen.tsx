import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { EmptyState, ErrorState, LoadingState } from '@app/components/EmptyState';
import { useToast } from '@app/components/overlays/ToastProvider';
import { ModalScreen } from '@app/components/screen/Screen';
import { useDiscardGuard } from '@app/components/screen/useDiscardGuard';
import { isLocationInScope } from '@app/domain/audits/auditScope';
import { getErrorMessage } from '@app/domain/errors';
import { formatCount } from '@app/domain/format';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';
import { selectAudit, selectIsOffline, selectLocations } from '@app/redux/selectors';

import { CorrectionList } from '../components/CorrectionList';
import { OFFLINE_REASON } from '../corrections';
import { useCorrections } from '../hooks/useCorrections';

const TITLE = 'Apply corrections';

/** The optional corrections can lie far below the automatic ones. */
function getUnselectedNote(count: number): string | undefined {
  return count > 0
    ? `${formatCount(count, 'optional correction is', 'optional corrections are')} not ticked.`
    : undefined;
}

export function ApplyCorrectionsScreen({ navigation, route }: ScreenProps<'ApplyCorrections'>) {
  const { auditId } = route.params;
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const audit = useAppSelector(state => selectAudit(state, auditId));
  const scopeLocations = useAppSelector(selectLocations).filter(
    ({ id }) => !audit || isLocationInScope(audit, id),
  );
  const { preview, selections, chooseCorrections, changeCount, unselectedCount, application } =
    useCorrections(auditId);
  const isApplying = application.isPending || application.isSuccess;
  const isAlreadyApplied = audit?.status === 'applied' && !isApplying;
  const allowClosing = useDiscardGuard(
    !isAlreadyApplied && Object.values(selections).some(Boolean),
  );

  function closeScreen(): void {
    showToast(
      changeCount > 0 ? `${formatCount(changeCount, 'correction')} applied` : 'The audit is final',
    );
    allowClosing();
    navigation.goBack();
  }

  if (isAlreadyApplied) {
    return (
      <ModalScreen title={TITLE} closeLabel="Done">
        <EmptyState
          icon="check-all"
          tone="success"
          title="Already applied"
          message="This audit’s corrections have been made, and it is final."
        />
      </ModalScreen>
    );
  }
  if (!preview.isSuccess) {
    return (
      <ModalScreen title={TITLE}>
        {preview.isError ? (
          <ErrorState
            title="The corrections didn’t load"
            error={preview.error}
            onRetry={preview.refetch}
          />
        ) : (
          <LoadingState message="Comparing the count with your stock…" />
        )}
      </ModalScreen>
    );
  }

  return (
    <ModalScreen
      title={TITLE}
      isScrollable={preview.data.length === 0}
      footerNote={isOffline ? OFFLINE_REASON : getUnselectedNote(unselectedCount)}
      footer={
        <Button
          label={
            changeCount > 0
              ? `Apply ${formatCount(changeCount, 'correction')}`
              : 'Finish without changes'
          }
          isDisabled={isOffline}
          isBusy={isApplying}
          // The banner shows a failure.
          onPress={() =>
            application.mutateAsync(undefined, { onSuccess: closeScreen }).catch(() => undefined)
          }
        />
      }
    >
      {application.isError && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={getErrorMessage(application.error)}
        />
      )}
      {preview.data.length > 0 ? (
        <CorrectionList
          corrections={preview.data}
          selections={selections}
          scopeLocations={scopeLocations}
          onChoose={chooseCorrections}
        />
      ) : (
        <EmptyState
          icon="check-all"
          tone="success"
          title="Nothing to correct"
          message="Your records agree with the count. Finishing makes the audit final."
        />
      )}
    </ModalScreen>
  );
}
