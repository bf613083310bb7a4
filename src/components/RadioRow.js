import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

/** A `ListRow` for one of several mutually exclusive choices. */
export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      {...rowProps}
    />
  );
}
