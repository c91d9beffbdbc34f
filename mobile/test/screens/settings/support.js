import { fireEvent, screen } from '@testing-library/react-native';
import { writePinRecord } from '../../../src/store/pinStorage';
import { NO_LOCKOUT } from '../../../src/utils/settings/pinLockout';
import { createCryptoStandIn, createStorageStandIn } from '../../standIns';
import { flushPromises } from '../../support/controls';
import { advanceTime } from '../../support/dataRuntime';

export const PIN = '2580';
export const MINUTE_MS = 60 * 1000;

/** Returns service overrides for a device on which PIN is already set. */
export async function createServicesWithPin(recordOverrides) {
  const secureStorage = createStorageStandIn();
  const hash = await createCryptoStandIn().hashSecret(PIN, 'salt');
  await writePinRecord(secureStorage, { salt: 'salt', hash, ...NO_LOCKOUT, ...recordOverrides });
  return { secureStorage };
}

/** Before each further PIN, waits for the input lock that the previous PIN's last digit started. */
export async function enterPins(...pins) {
  for (const [index, pin] of pins.entries()) {
    if (index > 0) await advanceTime(600);
    for (const digit of pin) {
      fireEvent.press(screen.getByLabelText(digit));
      await flushPromises();
    }
  }
}

/** Makes every pairing code one of ownerName's, which signs the device in as senior. Returns a code. */
export function servePairing(server, senior, ownerName = 'Claire') {
  server.addRoute('POST /auth/pair/preview', () => ({ ownerName, seniorName: senior.displayName }));
  server.acceptSignIn(senior);
  return 'ACDE3456';
}
