import { RefreshControl } from 'react-native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';

import { Button } from '@app/components/Button';
import { ButtonStack } from '@app/components/ButtonStack';
import { GroupCell, GroupLabel } from '@app/components/Group';
import { usePressAction } from '@app/components/usePressAction';
import { formatRecentDate } from '@app/domain/format';
import { useColors } from '@app/theme/useColors';

import type { ActivityEntry } from '../activityEntries';
import type { ActivityQuery } from '../useActivityQuery';
import { ActivityRow } from './ActivityRow';

function renderEntry({
  item: { event, isFirstOfDay, isLastOfDay },
}: ListRenderItemInfo<ActivityEntry>) {
  return (
    <>
      {isFirstOfDay && <GroupLabel label={formatRecentDate(event.at)} />}
      <GroupCell isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ActivityRow event={event} />
      </GroupCell>
    </>
  );
}

export function ActivityList({ query }: { query: ActivityQuery }) {
  const colors = useColors();
  const refresh = usePressAction(() => query.refetch({ throwOnError: true }));
  const canFetchOnScroll = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  const olderChangesButton = (
    <ButtonStack>
      <Button
        label="Show older changes"
        variant="soft"
        isBusy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage({ throwOnError: true })}
      />
    </ButtonStack>
  );

  return (
    <FlashList
      data={query.data}
      keyExtractor={entry => entry.event.id}
      renderItem={renderEntry}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => canFetchOnScroll && query.fetchNextPage()}
      ListFooterComponent={query.hasNextPage ? olderChangesButton : null}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isBusy}
          onRefresh={refresh.handlePress}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}
