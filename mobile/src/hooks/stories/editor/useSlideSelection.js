import { useMemo } from 'react';
import { useLocale } from '../../../context/LocaleContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { selectAddableSlides } from '../../../store/editorDraftSlice';
import { useFieldLimits } from '../../forms/useFieldLimits';
import { useDraftActions, useDraftSelector, useDraftStore } from './useEditorDraft';

/** Adds albumSlides to the draft or removes them. Reaching the slide limit shows a snackbar. */
export function useSlideSelection(albumSlides) {
  const store = useDraftStore();
  const draftActions = useDraftActions();
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { maxItems } = useFieldLimits('StoryWrite').slides;
  const listedKeys = new Set(useDraftSelector((draft) => draft.slideKeys));
  const selectedCount = albumSlides.filter(({ key }) => listedKeys.has(key)).length;

  const actions = useMemo(() => {
    function limitSlides(slides) {
      const { addableSlides, isTruncated } = selectAddableSlides(
        store.getState(),
        slides,
        maxItems,
      );
      if (isTruncated) {
        showSnackbar({ tone: 'info', message: translate('stories.photos.limit', { maxItems }) });
      }
      return addableSlides;
    }

    return {
      toggleSlide(slide) {
        const isListed = store.getState().slideKeys.includes(slide.key);
        if (isListed) draftActions.slidesRemoved([slide.key]);
        else draftActions.slidesAdded({ slides: limitSlides([slide]) });
      },
      selectAll: () => draftActions.slidesAdded({ slides: limitSlides(albumSlides) }),
      selectWholeAlbum: () => draftActions.wholeAlbumSelected(limitSlides(albumSlides)),
      clearSelection: () => draftActions.slidesRemoved(albumSlides.map(({ key }) => key)),
    };
  }, [store, draftActions, albumSlides, maxItems, showSnackbar, translate]);

  return {
    slideCount: listedKeys.size,
    selectedCount,
    isAllSelected: selectedCount === Math.min(albumSlides.length, maxItems),
    ...actions,
  };
}
