import { createDeviceServices } from 'veranda-mobile/src/device';
import { createBillingStandIn } from 'veranda-mobile/test/standIns';
import { createCloudSources } from './cloudSources';

/** Builds the real device services, with stand-ins for billing and the cloud albums. */
export function createPhoneServices() {
  const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);
  return {
    ...services,
    billing: createBillingStandIn({ generateUuid: services.generateUuid }),
    photoSources: { ...services.photoSources, ...createCloudSources(services.keyValueStorage) },
  };
}
