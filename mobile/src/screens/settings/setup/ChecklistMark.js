import { Icon } from '../../../components';

/** The trailing element of a row: a check mark once it is done, and a chevron until then. */
export default function ChecklistMark({ isDone }) {
  return isDone ? (
    <Icon name="checkmark-circle" size={30} color="successText" />
  ) : (
    <Icon name="chevron-forward" size={24} color="secondaryText" />
  );
}
