import { StyleSheet } from 'react-native';
import { AdaptiveRow, Button } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useGuestPhotoReview } from '../../../hooks/albums/useGuestPhotos';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import { spacing } from '../../../theme';

/** Rejects or accepts photos. rejectProps and acceptProps are Button props. */
export default function ReviewButtons({ photos, rejectProps, acceptProps }) {
  const { translate } = useLocale();
  const { acceptPhotos, rejectPhotos } = useGuestPhotoReview();
  const [handleAccept, isAccepting] = useAsyncAction(acceptPhotos);

  const [confirmRejection, isRejecting] = useConfirmedAction(
    {
      title: translate('albums.review.rejectTitle', { count: photos.length }),
      message: translate('albums.review.rejectMessage'),
      confirmLabel: translate('albums.review.rejectConfirm'),
      icon: 'trash',
      isDestructive: true,
    },
    () => rejectPhotos(photos),
  );

  const sharedProps = {
    shape: 'compact',
    isDisabled: isAccepting || isRejecting,
    style: styles.button,
  };
  return (
    <AdaptiveRow gap={spacing.sm}>
      <Button
        variant="surface"
        isLoading={isRejecting}
        onPress={confirmRejection}
        {...sharedProps}
        {...rejectProps}
      />
      <Button
        isLoading={isAccepting}
        onPress={() => handleAccept(photos)}
        {...sharedProps}
        {...acceptProps}
      />
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
