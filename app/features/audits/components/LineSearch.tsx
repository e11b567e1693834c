import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { SearchBar } from '@app/components/SearchBar';

export function LineSearchBar(props: ComponentProps<typeof SearchBar>) {
  return (
    <View style={styles.searchBar}>
      <SearchBar placeholder="Code, name or tag" {...props} />
    </View>
  );
}

export function NoMatchState() {
  return (
    <EmptyState
      icon="magnify"
      tone="silver"
      title="No matches here"
      message="Try another code, name or tag."
    />
  );
}

const styles = StyleSheet.create({
  searchBar: { marginBottom: 14 },
});
