import { useIsOwner } from '@app/sync/hooks';

import { FileStep } from '../components/FileStep';
import { OwnerOnlyScreen } from '../components/OwnerOnlyScreen';
import { CommitStep, UploadStep } from '../components/ProgressSteps';
import { ResultStep } from '../components/ResultStep';
import { ReviewStep } from '../components/ReviewStep';
import { useImport } from '../hooks/useImport';

export function ImportScreen() {
  const isOwner = useIsOwner();
  const { task, upload, draft, unconfirmedUpdate, result, errorMessage, ...actions } = useImport();

  if (!isOwner) {
    return <OwnerOnlyScreen title="Import" />;
  }
  if (task === 'uploading') {
    return <UploadStep {...upload} />;
  }
  if (!draft) {
    return <FileStep errorMessage={errorMessage} onChooseFile={actions.chooseFile} />;
  }
  if (result) {
    return <ResultStep preview={draft.preview} result={result} />;
  }
  if (task === 'saving' || task === 'downloading') {
    return <CommitStep fileName={draft.preview.fileName} isSaved={task === 'downloading'} />;
  }
  return (
    <ReviewStep
      preview={draft.preview}
      isUpdating={task === 'updating'}
      unconfirmedUpdate={unconfirmedUpdate}
      errorMessage={errorMessage}
      onUpdate={update => actions.updateOptions(draft, update)}
      onChooseFile={actions.chooseFile}
      onConfirm={() => actions.confirmImport(draft)}
    />
  );
}
