import { StyleSheet, View } from 'react-native';

import { GROUP_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import type { BadgeTone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  tone: BadgeTone;
  message: string;
  /** Shown opposite the message. */
  note?: string;
  onPress?: () => void;
}

export function Banner({ icon, tone, message, note, onPress }: BannerProps) {
  const style = [styles.banner, { backgroundColor: useColors().soft[tone] }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="control" color={tone} style={styles.message}>
        {message}
      </Text>
      {note ? (
        <Text variant="control" color={tone} isTabular>
          {note}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[style, styles.touchTarget]}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="alert" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 12,
    borderRadius: GROUP_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  touchTarget: { minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1 },
});
