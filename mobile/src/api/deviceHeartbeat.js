const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/**
 * Tells the server that the device's last report is unchanged. Resolves with false when the report
 * must be sent in full.
 */
export async function sendDeviceHeartbeat(socket) {
  if (!socket.connected) return false;
  const acknowledgement = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('device:heartbeat', {})
    .catch(() => null);
  return acknowledgement?.isAccepted === true;
}
