import { useState } from 'react';
import { useGroup } from './useGroup';
import { usePairing } from './usePairing';

/**
 * Follows one pairing from its code to the use of that code. `pairing` is null until
 * startPairing(seniorDetails) has resolved, and then `{code, expiresAt, seniorDetails}`.
 */
export function usePairingProgress() {
  const { createPairingCode } = usePairing();
  const pairedAt = useGroup().senior?.pairedAt ?? null;
  const [pairing, setPairing] = useState(null);

  async function startPairing(seniorDetails) {
    const { code, expiresAt } = await createPairingCode(seniorDetails);
    setPairing({ code, expiresAt, seniorDetails, previousPairedAt: pairedAt });
  }

  return {
    pairing,
    isCodeUsed: Boolean(pairing && pairedAt && pairedAt !== pairing.previousPairedAt),
    startPairing,
    renewCode: () => startPairing(pairing.seniorDetails),
  };
}
