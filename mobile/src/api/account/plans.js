/** @returns {Promise<import('./group').Group>} */
export async function redeemReceipt(client, receipt) {
  return (await client.post('/group/purchases', { receipt })).data;
}
