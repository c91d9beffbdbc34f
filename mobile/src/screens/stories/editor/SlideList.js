import { ScreenGrid, ScreenList } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';
import { spacing } from '../../../theme';
import ConversionStatus from './ConversionStatus';
import SlideRow from './SlideRow';
import SlideTile from './SlideTile';

const MIN_TILE_SIZES = { phone: 104, tablet: 150 };

/** The draft's slides: rows with captions, or a grid for a whole-album story, which has none. */
export default function SlideList({ onOpenSheet, ...otherProps }) {
  const { isTablet } = useLayout();
  const slideKeys = useDraftSelector((draft) => draft.slideKeys);
  const hasCaptions = useDraftSelector((draft) => draft.mode === 'photo');
  const listProps = { hasTextFields: true, data: slideKeys, keyExtractor: String, ...otherProps };

  return hasCaptions ? (
    <ScreenList
      renderItem={({ item, index }) => (
        <SlideRow slideKey={item} index={index} onOpenSheet={onOpenSheet} />
      )}
      {...listProps}
    />
  ) : (
    <ScreenGrid
      minColumnWidth={MIN_TILE_SIZES[isTablet ? 'tablet' : 'phone']}
      gap={spacing.sm}
      renderItem={({ item, index, columnWidth }) => (
        <>
          <SlideTile slideKey={item} index={index} size={columnWidth} onOpenSheet={onOpenSheet} />
          <ConversionStatus slideKey={item} />
        </>
      )}
      {...listProps}
    />
  );
}
