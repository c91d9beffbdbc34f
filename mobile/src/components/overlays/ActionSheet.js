import Row from '../rows/Row';
import RowGroup from '../rows/RowGroup';
import BottomSheet from './BottomSheet';

/** A menu. Each action is `{label, icon, onPress, subtitle?, isDestructive?, isDisabled?}`. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, isDestructive, onPress, ...rowProps }) => (
          <Row
            key={label}
            title={label}
            tone={isDestructive ? 'danger' : 'accent'}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
