import { Screen } from '@app/components/screen/Screen';

export function AuditsScreen() {
  return (
    <Screen title="Audits" hasLargeTitle>
      {null}
    </Screen>
  );
}
