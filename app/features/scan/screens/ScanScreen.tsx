import { Screen } from '@app/components/screen/Screen';

export function ScanScreen() {
  return (
    <Screen title="Scan" hasLargeTitle>
      {null}
    </Screen>
  );
}
