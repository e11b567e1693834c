import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function BackButton({ label }: { label: string }) {
  const navigation = useNavigation();
  return (
    <Touchable aria-label="Back" onPress={() => navigation.goBack()} style={styles.backButton}>
      <Icon name="chevron-left" size={28} color="accent" />
      <Text color="accent" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ScreenHeaderProps {
  leading?: ReactNode;
  title?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ leading, title, actions }: ScreenHeaderProps) {
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  // The narrower side gets a spacer, which centres the title and gives way to a long one.
  const spacer = <View style={[styles.spacer, { width: Math.abs(leadingWidth - actionsWidth) }]} />;

  return (
    <View style={styles.header}>
      <View onLayout={event => setLeadingWidth(event.nativeEvent.layout.width)}>{leading}</View>
      {leadingWidth < actionsWidth && spacer}
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="title" isCentered numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {leadingWidth > actionsWidth && spacer}
      <View
        style={styles.actions}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center' },
  backButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  spacer: { flexShrink: 1_000_000 },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
