import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_SEND_DRAFT } from '../utils/send/sendDraft';
import { buildMediaSlide } from '../utils/stories/storyDraft';

/** The edits of a SendDraft. The open Send screen has a store of its own. */
export const sendDraftSlice = createSlice({
  name: 'sendDraft',
  initialState: EMPTY_SEND_DRAFT,
  reducers: {
    fieldsChanged(draft, { payload: changes }) {
      Object.assign(draft, changes);
    },
    slideToggled(draft, { payload: slide }) {
      const slideIndex = draft.slides.findIndex(({ key }) => key === slide.key);
      if (slideIndex === -1) draft.slides.push(slide);
      else draft.slides.splice(slideIndex, 1);
    },
    /** Selects mediaItems, which are results of importMediaFile, and appends text. */
    contentImported(draft, { payload: { mediaItems, text = '' } }) {
      const slides = mediaItems.map((item) => ({ ...buildMediaSlide(item), isImported: true }));
      draft.slides.push(...slides);
      draft.importedSlides.unshift(...slides);
      draft.text = [draft.text, text].filter(Boolean).join('\n');
    },
  },
});
