import { useMutation } from '@tanstack/react-query';
import { fetchNearestCity } from '../../api/weather';
import { useServices } from '../../context/ServicesContext';
import { useApiClient } from '../../context/SessionContext';
import { roundCoordinates } from '../../utils/weather/roundCoordinates';

/**
 * locateDevice() requests the location permission, then calls onLocate with a weather location.
 * Its name is null when the server is unreachable.
 */
export function useDeviceLocation(onLocate) {
  const client = useApiClient();
  const services = useServices();

  async function findLocation() {
    if ((await services.permissions.requestPermission('location')) !== 'granted') return null;
    const coordinates = roundCoordinates(await services.location.getCoordinates());
    const { name } = await fetchNearestCity(client, coordinates).catch(() => ({ name: null }));
    return { name, ...coordinates };
  }

  const { mutate, data, isPending, isError } = useMutation({ mutationFn: findLocation });
  return {
    // A callback given to mutate is dropped when the screen closes first.
    locateDevice: () => mutate(undefined, { onSuccess: (result) => result && onLocate(result) }),
    isLocating: isPending,
    isDenied: data === null,
    hasFailed: isError,
  };
}
