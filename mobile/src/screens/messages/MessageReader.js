import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { CuedScrollView, ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useReadReceipt } from '../../hooks/messages/useMessages';
import { useNarration } from '../../hooks/narration/useNarration';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useKeyedState } from '../../hooks/ui/useKeyedState';
import { sizes, spacing } from '../../theme';
import { buildIntroduction, buildSpokenText } from '../../utils/messages/spokenText';
import MessagePanel, { TabletMessagePanel } from './MessagePanel';
import ReaderControls from './ReaderControls';

const PREFETCH_MESSAGE_COUNT = 5;

/**
 * Shows one of messages at a time, so that "read" means that the senior had it on screen. With
 * readsAloud, each is spoken. onOpen(messageId) asks for another.
 */
export default function MessageReader({ messages, message, readsAloud, onOpen, loadNextPage }) {
  const { translate } = useLocale();
  const { isLandscape, isTablet } = useLayout();
  const index = messages.indexOf(message);
  const [isReadingAloud, setIsReadingAloud] = useKeyedState(message.id, readsAloud);

  useReadReceipt(message);
  useAnnouncement(readsAloud ? null : buildIntroduction(message, translate));
  useNarration({
    text: isReadingAloud ? buildSpokenText(message, translate) : null,
    onFinish: () => setIsReadingAloud(false),
  });
  useEffect(() => {
    if (messages.length - index <= PREFETCH_MESSAGE_COUNT) loadNextPage();
  }, [index, messages, loadNextPage]);

  const buildOpenHandler = (target) => target && (() => onOpen(target.id));
  const warning = !message.sender.name && translate('messages.unknownSenderAdvice');

  return (
    <ScreenFrame
      title={translate('messages.title')}
      body="fixed"
      maxWidth={isLandscape || isTablet ? Infinity : sizes.readableWidth}
    >
      <View style={[styles.content, isLandscape && !isTablet && styles.columns]}>
        {isTablet ? (
          <TabletMessagePanel key={message.id} message={message} warning={warning} />
        ) : (
          <CuedScrollView key={message.id} contentContainerStyle={styles.scrollContent}>
            <MessagePanel message={message} textVariant="caption" warning={warning} />
          </CuedScrollView>
        )}
        <ReaderControls
          isReadingAloud={isReadingAloud}
          onToggleReading={() => setIsReadingAloud(!isReadingAloud)}
          onBack={buildOpenHandler(messages[index - 1])}
          onNext={buildOpenHandler(messages[index + 1])}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  scrollContent: { paddingBottom: spacing.sm },
});
