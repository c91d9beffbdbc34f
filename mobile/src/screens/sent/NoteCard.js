import { StyleSheet, View } from 'react-native';
import { Button, IconTile, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useIsAuthorOrOwner } from '../../hooks/account/useIsAuthorOrOwner';
import { useGroupTimeZone } from '../../hooks/calendar/useGroupTimeZone';
import { useNoteActions } from '../../hooks/exchange/useNotes';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { useCurrentMinute } from '../../hooks/ui/useCurrentMinute';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { spacing } from '../../theme';
import {
  convertToDisplayDate,
  convertToWallClock,
  countDays,
} from '../../utils/calendar/wallClock';
import { capitalizeFirstLetter } from '../../utils/text';
import ListenButton from '../shared/ListenButton';
import WriteFailureNotice from '../sync/WriteFailureNotice';
import DeliveryStatus from './DeliveryStatus';

/** "Until tonight", by the senior's calendar. For an expired note, the time since it was sent. */
function useTimeText({ expiresAt, isExpired, sentAt }) {
  const { translate, formatDate, formatRelativeTime } = useLocale();
  const timeZone = useGroupTimeZone();
  const now = useCurrentMinute();
  if (isExpired) return capitalizeFirstLetter(formatRelativeTime(new Date(sentAt), now));
  const nowMs = convertToWallClock(now, timeZone);
  const lastMs = convertToWallClock(Date.parse(expiresAt) - 1, timeZone);
  const dayCount = Math.max(1, countDays(nowMs, lastMs));
  if (dayCount <= 2) return translate(`send.duration.options.${dayCount}`);
  const date = formatDate(convertToDisplayDate(lastMs), 'weekdayMonthDay');
  return translate('send.note.until', { date });
}

/** A note with its state. playback is the list's useRecordingToggle. */
export default function NoteCard({ note, playback }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const { user } = useSession();
  const showSnackbar = useSnackbar();
  const author = useGroup().findMember(note.authorId);
  const canWithdraw = useIsAuthorOrOwner(note.authorId);
  const { withdrawNote, retryNote } = useNoteActions();
  const timeText = useTimeText(note);
  const [{ width }, handleLayout] = useMeasuredSize();

  const [retryWrite] = useAsyncAction(() => retryNote(note.id));
  const keyPrefix = note.isExpired ? 'send.expiredNote' : 'send.note';
  const [confirmWithdrawal] = useConfirmedAction(
    {
      title: translate(`${keyPrefix}.withdrawTitle`),
      message: translate(note.seenAt ? 'send.note.withdrawSeen' : `${keyPrefix}.withdrawMessage`),
      confirmLabel: translate(`${keyPrefix}.withdrawConfirm`),
      isDestructive: true,
    },
    async () => {
      await withdrawNote(note.id);
      showSnackbar({ message: translate(`${keyPrefix}.withdrawn`) });
    },
  );
  const withdrawAction = { label: translate(`${keyPrefix}.withdraw`), onPress: confirmWithdrawal };
  const authorName = author?.id !== user?.id && author?.displayName;

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.heading}>
        {!shouldStack && <IconTile icon={note.text ? 'chatbubble' : 'mic'} tone="warning" />}
        <View onLayout={handleLayout} style={styles.text}>
          <ScaledText weight="semibold" availableWidth={width}>
            {note.text || translate('send.voiceMessage')}
          </ScaledText>
          <ScaledText variant="secondary" color="secondaryText">
            {[authorName, timeText].filter(Boolean).join('\u00A0· ')}
          </ScaledText>
        </View>
      </View>
      <DeliveryStatus row={note} receipt={note} />
      {note.isFailed ? (
        <WriteFailureNotice
          error={note.syncError}
          retryAction={{ label: translate('common.retry'), onPress: retryWrite }}
          discardAction={withdrawAction}
        />
      ) : (
        (note.recording || canWithdraw) && (
          <View style={styles.buttons}>
            {note.recording && (
              <ListenButton recording={note.recording} playback={playback} style={styles.button} />
            )}
            {canWithdraw && (
              <Button variant="surface" shape="compact" style={styles.button} {...withdrawAction} />
            )}
          </View>
        )
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
