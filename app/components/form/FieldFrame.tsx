import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_PADDING } from '@app/theme/metrics';
import { useColors } from '@app/theme/useColors';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ children }: { children: ReactNode }) {
  return (
    <View style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="alert-circle" size={14} color="danger" />
      </View>
      <Text role="alert" variant="detail" color="danger" style={styles.errorText}>
        {children}
      </Text>
    </View>
  );
}

export function FieldLabel({ label, hasError }: { label: string; hasError: boolean }) {
  return (
    // The control carries the same name.
    <Text aria-hidden variant="detailMedium" color={hasError ? 'danger' : 'secondaryText'}>
      {label}
    </Text>
  );
}

interface FieldFrameProps {
  ref?: Ref<View>;
  /** A unit or a button beside the control. */
  accessory?: ReactNode;
  /** An error or a hint, across the whole row. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The borderless row that holds a form control in a `Group`. */
export function FieldFrame({ ref, accessory, footer, children }: FieldFrameProps) {
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.frame, { borderTopColor: useColors().separator }]}
    >
      <View style={styles.controlRow}>
        <View style={styles.control}>{children}</View>
        {accessory}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginLeft: ROW_PADDING,
    paddingRight: ROW_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  control: { flex: 1 },
  footer: { marginTop: -8, paddingBottom: 10 },
  error: { flexDirection: 'row', gap: 4 },
  errorIcon: { paddingTop: 2 },
  errorText: { flexShrink: 1 },
});
