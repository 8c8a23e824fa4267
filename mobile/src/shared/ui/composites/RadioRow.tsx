import { createUseStyles } from '@pinecap/mobile/shared/theme';
import { Avatar } from '../primitives/Avatar';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'trailing' | 'isDisabled'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  const styles = useStyles();
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      leading={<Avatar icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />}
      tone={isSelected ? 'accent' : 'neutral'}
      onPress={onSelect}
      style={[styles.row, isSelected && styles.selected]}
      {...rowProps}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
}));
