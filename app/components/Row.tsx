import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import type { ColorName } from '@app/theme/colors';
import { DISABLED_OPACITY, MIN_ROW_HEIGHT, ROW_PADDING } from '@app/theme/metrics';
import type { TextVariant } from '@app/theme/typography';
import { useColors } from '@app/theme/useColors';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { type PressHandler, usePressAction } from './usePressAction';

export interface RowProps extends Pick<
  PressableProps,
  'accessible' | 'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  /** 0 shows the whole title. */
  titleLineCount?: number;
  detail?: string;
  /** Further lines below `detail`. */
  children?: ReactNode;
  /** An icon tile or a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** A badge or an icon. */
  trailing?: ReactNode;
  /** A button of its own at the end of the row. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: PressHandler;
  isDisabled?: boolean;
}

/** A row of a `Group` or a `GroupCell`. */
export function Row({
  title,
  titleVariant = 'body',
  titleColor,
  titleLineCount = 2,
  detail,
  children,
  leading,
  value,
  trailing,
  action,
  hasChevron,
  onPress,
  isDisabled,
  ...accessibilityProps
}: RowProps) {
  const colors = useColors();
  const { isBusy, handlePress } = usePressAction(onPress);
  const separator = [styles.separator, { borderTopColor: colors.separator }];
  // `detail` stays legible, because it gives the reason why a row is disabled.
  const dimmed = isDisabled && styles.disabled;

  const content = (
    <>
      {leading ? <View style={[styles.leading, dimmed]}>{leading}</View> : null}
      <View style={[styles.body, separator, !action && styles.bodyWithoutAction]}>
        <View style={[styles.texts, Boolean(value) && styles.textsBesideValue]}>
          <Text
            variant={titleVariant}
            color={titleColor}
            numberOfLines={titleLineCount}
            style={dimmed}
          >
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" color="secondaryText">
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text color="secondaryText" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {isBusy ? <Spinner /> : trailing}
        {hasChevron && <Icon name="chevron-right" size={20} />}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={handlePress}
          style={({ pressed }) => [styles.content, pressed && { backgroundColor: colors.fill }]}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action ? <View style={[styles.action, separator]}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', paddingLeft: ROW_PADDING },
  disabled: { opacity: DISABLED_OPACITY },
  leading: { justifyContent: 'center', paddingVertical: 10, marginRight: 12 },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
  body: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  bodyWithoutAction: { paddingRight: ROW_PADDING },
  texts: { flex: 1 },
  // With large text on a small phone, the value wraps before a word of the title breaks.
  textsBesideValue: { minWidth: 110 },
  value: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
});
