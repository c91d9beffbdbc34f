import { useLocale } from '../../../context/LocaleContext';
import { useAnnounceText } from '../../ui/useAnnouncement';
import { useDraftActions, useDraftSelector } from './useEditorDraft';

/** Returns moveSlide(slideKey, index), which also announces the new position. */
export function useMoveSlide() {
  const { translate } = useLocale();
  const draftActions = useDraftActions();
  const announceText = useAnnounceText();
  return function moveSlide(slideKey, index) {
    draftActions.slideMoved({ key: slideKey, index });
    announceText(translate('stories.slides.moved', { number: index + 1 }));
  };
}

/** Returns the `{name, icon, label, onPress}` of each move that the slide at index can make. */
export function useSlideMoves(slideKey, index) {
  const { translate } = useLocale();
  const moveSlide = useMoveSlide();
  const lastIndex = useDraftSelector((draft) => draft.slideKeys.length - 1);
  return [
    index > 1 && { name: 'moveFirst', icon: 'play-skip-back', targetIndex: 0 },
    index > 0 && { name: 'moveEarlier', icon: 'arrow-back', targetIndex: index - 1 },
    index < lastIndex && { name: 'moveLater', icon: 'arrow-forward', targetIndex: index + 1 },
    index < lastIndex - 1 && {
      name: 'moveLast',
      icon: 'play-skip-forward',
      targetIndex: lastIndex,
    },
  ]
    .filter(Boolean)
    .map(({ name, icon, targetIndex }) => ({
      name,
      icon,
      label: translate(`stories.slides.${name}`),
      onPress: () => moveSlide(slideKey, targetIndex),
    }));
}
