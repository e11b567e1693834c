import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, detail, isOn, onChange, isDisabled }: SwitchRowProps) {
  return (
    <Row
      title={title}
      titleLineCount={0}
      detail={detail}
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
