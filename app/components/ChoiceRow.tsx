import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="check-circle" size={26} color="accent" />
  ) : (
    <Icon name="circle-outline" size={26} />
  );
}

interface ChoiceRowProps extends Omit<RowProps, 'role' | 'trailing'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps) {
  const radioMark = isChecked && <Icon name="check" color="accent" />;
  return (
    <Row
      role={role}
      aria-checked={isChecked}
      trailing={role === 'checkbox' ? <CheckMark isChecked={isChecked} /> : radioMark}
      {...rowProps}
    />
  );
}
