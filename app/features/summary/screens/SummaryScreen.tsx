import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/screen/Screen';
import { useDevice } from '@app/device/DeviceContext';
import { summarizeStock } from '@app/domain/stock/stockSummary';
import { useAppSelector } from '@app/redux/hooks';
import { selectItems, selectStore } from '@app/redux/selectors';
import { useIsOwner } from '@app/sync/hooks';

import { Breakdown } from '../components/Breakdown';
import { EmptyFieldsGroup } from '../components/EmptyFieldsGroup';
import { SummaryTiles } from '../components/SummaryTiles';
import { TotalsGroup } from '../components/TotalsGroup';
import { formatSummaryMessage } from '../summaryText';

const selectSummary = createSelector([selectItems], summarizeStock);

function EmptySummary() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="scale-balance"
      tone="gold"
      title="Nothing in stock"
      message="Weights, fine gold and value are added up here for the pieces that are in stock."
    >
      <Button
        label="Add item"
        icon="plus"
        onPress={() => navigation.navigate('ItemForm', { mode: 'create' })}
      />
    </EmptyState>
  );
}

export function SummaryScreen() {
  const { sharing } = useDevice();
  const isOwner = useIsOwner();
  const store = useAppSelector(selectStore);
  const summary = useAppSelector(selectSummary);
  const hasStock = summary.inStock.itemCount > 0;

  const shareButton = (
    <IconButton
      icon="export-variant"
      label="Share summary"
      onPress={() => sharing.shareText(formatSummaryMessage(summary, store, new Date()))}
    />
  );

  return (
    <Screen title="Summary" backLabel="Stock" actions={isOwner && hasStock && shareButton}>
      {hasStock ? (
        <>
          <SummaryTiles summary={summary} />
          <Breakdown summary={summary} />
        </>
      ) : (
        <EmptySummary />
      )}
      <TotalsGroup
        label="Total in stock"
        footer="Weights and prices are multiplied by quantity. Fine gold is net weight × karat ÷ 24."
        status="in_stock"
        totals={summary.inStock}
      />
      <EmptyFieldsGroup counts={summary.emptyFieldCounts} />
      <TotalsGroup
        label="Missing"
        footer="Missing items are not counted as stock."
        status="missing"
        totals={summary.missing}
      />
    </Screen>
  );
}
