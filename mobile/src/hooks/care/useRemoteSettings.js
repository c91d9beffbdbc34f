import { useMutation, useMutationState } from '@tanstack/react-query';
import { changeRemoteSettings, SENIOR_DEVICE_QUERY_KEY } from '../../api/seniorDevice';
import { useLocale } from '../../context/LocaleContext';
import { useDataRuntime } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { refreshQueries } from '../../sync/cache/queries';
import { useSeniorDevice } from './useSeniorDevice';

const MUTATION_KEY = ['remoteSettings'];

/**
 * Returns the senior's settings, with the changes in flight applied, and changeSettings(changes).
 * A change is not queued: when its request fails, the value reverts and a snackbar names the cause.
 */
export function useRemoteSettings() {
  const { client, queryClient } = useDataRuntime();
  const { describeError } = useLocale();
  const showSnackbar = useSnackbar();
  const { status, remoteSettings, ...loadState } = useSeniorDevice();
  const { mutate, isError } = useMutation({
    mutationKey: MUTATION_KEY,
    // Requests in one scope run in order, so the last press on a stepper wins.
    scope: { id: 'remoteSettings' },
    mutationFn: (changes) => changeRemoteSettings(client, changes),
    onError: (error) => showSnackbar({ tone: 'danger', message: describeError(error) }),
    onSuccess(device) {
      queryClient.setQueryData(SENIOR_DEVICE_QUERY_KEY, device);
      // The senior's device can have applied the change before this response arrived.
      refreshQueries(queryClient, { queryKey: SENIOR_DEVICE_QUERY_KEY });
    },
  });
  const unsavedChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  const overriddenValues = remoteSettings?.overriddenValues ?? {};
  const isOverridden = Object.keys(overriddenValues).length > 0;

  return {
    overriddenValues,
    values: remoteSettings && Object.assign({}, remoteSettings.values, ...unsavedChanges),
    delivery: {
      isPending: unsavedChanges.length > 0 || remoteSettings?.isPending,
      isDeviceOnline: status?.isOnline,
      appliedAt: isOverridden ? null : remoteSettings?.appliedAt,
      hasFailed: isError,
    },
    changeSettings: mutate,
    ...loadState,
  };
}
