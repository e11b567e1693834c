import { Screen } from '@app/components/screen/Screen';

export function SettingsScreen() {
  return (
    <Screen title="Settings" hasLargeTitle>
      {null}
    </Screen>
  );
}
