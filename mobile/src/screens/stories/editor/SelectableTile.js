import { memo } from 'react';
import { useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import SelectableMediaTile from '../../shared/SelectableMediaTile';

/** A photo of the selection grid. When selected, it shows its position in the story. */
function SelectableTile(tileProps) {
  const slideIndex = useDraftSelector((draft) => draft.slideKeys.indexOf(tileProps.slide.key));
  return <SelectableMediaTile selectionIndex={slideIndex} {...tileProps} />;
}

export default memo(SelectableTile);
