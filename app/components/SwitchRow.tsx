import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch is under 44 points high, so a press on the rest of the row toggles it too. */
export function SwitchRow({ title, detail, isOn, onChange, isDisabled }: SwitchRowProps) {
  return (
    <Row
      title={title}
      titleLineCount={0}
      detail={detail}
      // A screen reader gets the switch as the row's only control.
      accessible={false}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      action={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: 10 },
});
