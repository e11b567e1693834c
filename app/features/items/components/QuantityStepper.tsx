import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@app/components/form/FieldFrame';
import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { TextInput } from '@app/components/TextInput';
import { Touchable } from '@app/components/Touchable';
import { useDevice } from '@app/device/DeviceContext';
import { formatInteger } from '@app/domain/format';
import type { AdjustmentFormValues } from '@app/domain/items/adjustments';
import { MAX_QUANTITY } from '@app/domain/items/quantity';
import { FONTS } from '@app/theme/typography';
import { useColors } from '@app/theme/useColors';

interface StepButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps) {
  const backgroundColor = useColors().soft.accent;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={28} color="accent" />
    </Touchable>
  );
}

function describeChange(initialQuantity: number, quantity: number): string {
  const delta = quantity - initialQuantity;
  const change = `${formatInteger(Math.abs(delta))} ${delta > 0 ? 'more' : 'fewer'}`;
  return delta === 0 ? 'No change yet' : `${change} · was ${formatInteger(initialQuantity)}`;
}

/** The form's `quantity`, to step or to type. */
export function QuantityStepper({ initialQuantity }: { initialQuantity: number }) {
  const { haptics } = useDevice();
  const { control } = useFormContext<AdjustmentFormValues>();
  const { field, fieldState } = useController({ control, name: 'quantity' });
  const quantity = parseInt(field.value, 10) || 0;

  function stepQuantity(step: number): void {
    haptics.triggerFeedback('selection');
    field.onChange(String(quantity + step));
  }

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        <StepButton
          icon="minus"
          label="Decrease quantity"
          isDisabled={quantity <= 0}
          onPress={() => stepQuantity(-1)}
        />
        <TextInput
          aria-label="Quantity"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1}
          value={field.value}
          onChangeText={field.onChange}
          style={styles.input}
        />
        <StepButton
          icon="plus"
          label="Increase quantity"
          isDisabled={quantity >= MAX_QUANTITY}
          onPress={() => stepQuantity(1)}
        />
      </View>
      {fieldState.error ? (
        <FieldError>{fieldState.error.message}</FieldError>
      ) : (
        <Text variant="detail" color="secondaryText" aria-live="polite" isTabular>
          {describeChange(initialQuantity, quantity)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: 16, paddingTop: 20, gap: 8 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    width: 124,
    minHeight: 56,
    fontFamily: FONTS.semiBold,
    fontSize: 44,
    textAlign: 'center',
  },
});
