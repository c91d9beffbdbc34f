import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { BasePressable, FullScreenOverlay } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { PaletteProvider } from '../../context/PaletteContext';
import { useFramePages } from '../../hooks/photoFrame/useFramePages';
import FramePage from './FramePage';

/** The whole screen is one button that calls onClose. It also closes when it has no photo. */
export default function PhotoFrame({ onClose }) {
  const { translate } = useLocale();
  const { pages, reportPhotoLoad } = useFramePages();
  const isEmpty = pages.length === 0;
  const visiblePage = pages.findLast(({ isLoaded }) => isLoaded);

  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  if (isEmpty) return null;
  return (
    <FullScreenOverlay label={translate('photoFrame.title')} onBack={onClose}>
      <PaletteProvider theme="player">
        <StatusBar hidden />
        {pages.map((page) => (
          <FramePage
            key={page.key}
            page={page}
            isExposed={page === visiblePage}
            onPhotoLoad={(mediaItemId) => reportPhotoLoad(page.key, mediaItemId)}
          />
        ))}
        <BasePressable
          label={translate('photoFrame.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </PaletteProvider>
    </FullScreenOverlay>
  );
}
