import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSystemSettingsAction } from '../../hooks/permissions/useSystemSettingsAction';
import { spacing } from '../../theme';

function useNotice({ permission, slides, isLoading, error, nextPageError, refetch, loadNextPage }) {
  const { translate, describeError } = useLocale();
  const settingsAction = useSystemSettingsAction();
  if (isLoading) return null;
  if (permission.status === 'undetermined') {
    const action = {
      label: translate('send.gallery.allow'),
      onPress: permission.requestPermission,
    };
    return { message: translate('send.gallery.undetermined'), action };
  }
  if (permission.status === 'denied') {
    return {
      icon: 'lock-closed',
      message: translate('send.gallery.denied'),
      action: settingsAction,
    };
  }
  if (error || nextPageError) {
    const action = { label: translate('common.retry'), onPress: error ? refetch : loadNextPage };
    return { tone: 'warning', message: describeError(error ?? nextPageError), action };
  }
  if (permission.status === 'limited') return { message: translate('send.gallery.limited') };
  return slides.length === 0 ? { icon: 'images', message: translate('send.gallery.empty') } : null;
}

/** Says why the result of useRecentSlides lists no photos, or not all of them. */
export default function GalleryNotice({ gallery }) {
  const notice = useNotice(gallery);
  if (!notice) return null;
  return (
    <View style={styles.notice}>
      <Banner tone="accent" {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm },
});
