export async function requestPinResetCode(client) {
  await client.post('/pin-reset/code');
}

export async function verifyPinResetCode(client, code) {
  await client.post('/pin-reset/verify', { code });
}
