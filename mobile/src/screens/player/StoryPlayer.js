import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { EmptyState, HomeButton, ScreenFrame } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { PaletteProvider } from '../../context/PaletteContext';
import { listPlayableSlides } from '../../utils/player/slides';
import StorySequence from './StorySequence';

/**
 * Plays story, or shows fallback while story is null. It exits to Home with exitsToHome, and
 * otherwise to the previous screen. The optional onFinish replaces the exit at the story's end.
 * The remaining props go to StorySequence.
 */
export default function StoryPlayer({
  story,
  fallback,
  exitsToHome = false,
  onFinish,
  ...playbackProps
}) {
  const { translate } = useLocale();
  const navigation = useNavigation();
  const { returnHome } = useAppNavigation();
  const slides = useMemo(() => (story ? listPlayableSlides(story) : []), [story]);
  const exitPlayer = exitsToHome ? returnHome : navigation.goBack;
  const exitButton = exitsToHome ? (
    <HomeButton />
  ) : (
    <HomeButton icon="close" label={translate('common.close')} onPress={exitPlayer} />
  );

  return (
    <PaletteProvider theme="player">
      {slides.length > 0 ? (
        <StorySequence
          key={story.id}
          story={story}
          slides={slides}
          exitButton={exitButton}
          onFinish={onFinish ?? exitPlayer}
          {...playbackProps}
        />
      ) : (
        <ScreenFrame body="fixed" maxWidth={Infinity}>
          {exitButton}
          {story ? <EmptyState icon="hourglass" {...translate('player.notReady')} /> : fallback}
        </ScreenFrame>
      )}
    </PaletteProvider>
  );
}
