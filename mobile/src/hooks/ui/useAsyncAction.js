import { useMutation } from '@tanstack/react-query';
import { useLocale } from '../../context/LocaleContext';
import { useSnackbar } from '../../context/SnackbarContext';

/**
 * Returns [runAction, isPending] for an async action that is never queued.
 * A failure is shown in a snackbar, in the user's words.
 */
export function useAsyncAction(action) {
  const showSnackbar = useSnackbar();
  const { describeError } = useLocale();
  const { mutate, isPending } = useMutation({
    mutationFn: (argument) => action(argument),
    onError: (error) => showSnackbar({ tone: 'danger', message: describeError(error) }),
    networkMode: 'always',
    gcTime: 0,
  });
  return [mutate, isPending];
}
