import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { changeRemoteSettings, SENIOR_DEVICE_QUERY_KEY } from '../../api/seniorDevice';
import { useLocale } from '../../context/LocaleContext';
import { useDataRuntime } from '../../context/SessionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { refreshQueries } from '../../sync/cache/queries';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useSeniorDevice } from './useSeniorDevice';

const MUTATION_KEY = ['remoteSettings'];

/** Leaves out an unchanged time of the quiet hours, which another member may have just changed. */
function buildRequestBody(changes, values) {
  if (!changes.quietHours || !values?.quietHours) return changes;
  const changedTimes = Object.entries(changes.quietHours).filter(
    ([name, timeOfDay]) => timeOfDay !== values.quietHours[name],
  );
  return { ...changes, quietHours: Object.fromEntries(changedTimes) };
}

/**
 * Returns the senior's settings, with the changes in flight applied, and changeSettings(changes).
 * A change is not queued: when its request fails, the value reverts and a snackbar names the cause.
 */
export function useRemoteSettings() {
  const { client, queryClient } = useDataRuntime();
  const { describeError } = useLocale();
  const showSnackbar = useSnackbar();
  const { status, remoteSettings, ...loadState } = useSeniorDevice();
  const { mutate, reset, isError } = useMutation({
    mutationKey: MUTATION_KEY,
    // Requests in one scope run in order, so the last press on a stepper wins.
    scope: { id: 'remoteSettings' },
    mutationFn: ({ body }) => changeRemoteSettings(client, body),
    onError: (error) => showSnackbar({ tone: 'danger', message: describeError(error) }),
    onSuccess(device) {
      queryClient.setQueryData(SENIOR_DEVICE_QUERY_KEY, device);
      // The senior's device can have applied the change before this response arrived.
      refreshQueries(queryClient, { queryKey: SENIOR_DEVICE_QUERY_KEY });
    },
  });
  const unsavedChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables.changes,
  });
  const { isOnline } = useSyncStatus();

  useEffect(() => {
    if (isOnline) reset();
  }, [isOnline, reset]);

  const values = remoteSettings && Object.assign({}, remoteSettings.values, ...unsavedChanges);
  const overriddenValues = remoteSettings?.overriddenValues ?? {};
  const isOverridden = Object.keys(overriddenValues).length > 0;
  const buildVariables = (changes) => ({ changes, body: buildRequestBody(changes, values) });

  return {
    overriddenValues,
    values,
    delivery: {
      isPending: unsavedChanges.length > 0 || remoteSettings?.isPending,
      isDeviceOnline: status?.isOnline,
      appliedAt: isOverridden ? null : remoteSettings?.appliedAt,
      hasFailed: isError,
    },
    changeSettings: (changes) => mutate(buildVariables(changes)),
    /** Like changeSettings, and calls onSuccess once the server has the changes. */
    submitSettings: (changes, onSuccess) => mutate(buildVariables(changes), { onSuccess }),
    isSaving: unsavedChanges.length > 0,
    ...loadState,
  };
}
