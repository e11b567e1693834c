import { Screen } from '@app/components/screen/Screen';

export function StockScreen() {
  return (
    <Screen title="Stock" hasLargeTitle>
      {null}
    </Screen>
  );
}
