import WRITE_FIELDS from './writeFields.json';

/** @typedef {import('./schema').components['schemas']['SeniorDeviceRead']} SeniorDevice */
/** @typedef {import('./schema').components['schemas']['DeviceReportWrite']} DeviceReport */

export const SENIOR_DEVICE_QUERY_KEY = ['seniorDevice'];

/** Only these settings leave the senior's device, and only these are accepted from the server. */
export const REMOTE_SETTING_KEYS = Object.keys(WRITE_FIELDS['/group/senior-device/settings']);

/** @returns {Promise<SeniorDevice>} */
async function fetchSeniorDevice(client, signal) {
  return (await client.get('/group/senior-device', { signal })).data;
}

export function buildSeniorDeviceQuery(client) {
  return {
    queryKey: SENIOR_DEVICE_QUERY_KEY,
    queryFn: ({ signal }) => fetchSeniorDevice(client, signal),
  };
}

/** @returns {Promise<SeniorDevice>} */
export async function changeRemoteSettings(client, changes) {
  return (await client.patch('/group/senior-device/settings', changes)).data;
}

/**
 * @param {DeviceReport} report
 * @returns {Promise<object>} The settings that the device still has to apply.
 */
export async function sendDeviceReport(client, report) {
  return (await client.put('/group/senior-device/report', report)).data.pendingSettings;
}
