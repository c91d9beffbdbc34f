// A sender is never queued, because only the server can validate a number.
import { MESSAGES_RESOURCE_NAME, putSender, SENDERS } from '../api/messages';
import { mergeRows } from '../utils/merge/mergeRows';
import { haveSameContent, pickWriteFields } from '../utils/merge/writeFields';
import { refreshResources } from './cache/queries';
import { recordConflict } from './outbox/reconciliation';

const UNKNOWN_SENDER = { name: null, isBlocked: false };

/** Returns null once sender is stored, or the stored sender when baseSender is outdated. */
async function sendSender({ client, queryClient }, sender, baseSender) {
  const row = { ...sender, name: sender.name ?? '', baseVersion: baseSender.version ?? 0 };
  let remoteSender = null;
  try {
    await putSender(client, pickWriteFields(row, SENDERS.fields));
  } catch (error) {
    if (error.code !== 'edit_conflict') throw error;
    remoteSender = error.details.sender;
  }
  await refreshResources(queryClient, [SENDERS.name, MESSAGES_RESOURCE_NAME]);
  return remoteSender;
}

function recordSenderConflict({ store }, conflict) {
  // A retry after a lost response replaces the conflict of the first attempt.
  const id = `${conflict.remoteRow.id}:${conflict.remoteRow.version}`;
  recordConflict(store, { id, resource: SENDERS, ...conflict });
}

/**
 * Saves the changes from baseSender to sender. Without a baseSender it adds a number, which never
 * unblocks one that the group already has, and rejects with `sender_exists` in place of renaming it.
 * @param {object[]} [attemptedSenders] Earlier saves from the same form that got no response.
 */
export async function saveSender(runtime, sender, baseSender, attemptedSenders = []) {
  const remoteSender = await sendSender(runtime, sender, baseSender ?? UNKNOWN_SENDER);
  if (!remoteSender) return;

  // The server has normalized the typed number.
  const { phoneNumber } = remoteSender;
  const ownSender = attemptedSenders.find((attemptedSender) =>
    haveSameContent({ ...attemptedSender, phoneNumber }, remoteSender, SENDERS),
  );
  const baseRow = { ...(ownSender ?? baseSender ?? UNKNOWN_SENDER), phoneNumber };
  const [row, remoteRow] = ['local', 'remote'].map((winner) =>
    mergeRows(baseRow, { ...sender, phoneNumber }, remoteSender, SENDERS, winner),
  );
  if (!baseSender && row.name !== remoteRow.name) {
    const error = new Error(`Sender ${remoteRow.id} already has a name`);
    throw Object.assign(error, { code: 'sender_exists', details: { name: remoteRow.name } });
  }
  recordSenderConflict(runtime, { row, remoteRow });
  await saveSender(runtime, row, remoteSender);
}

/** Removes a sender's name and block, unless someone has changed either since baseSender. */
export async function deleteSender(runtime, baseSender) {
  const remoteRow = await sendSender(runtime, { ...baseSender, ...UNKNOWN_SENDER }, baseSender);
  if (!remoteRow) return;
  if (haveSameContent(baseSender, remoteRow, SENDERS)) await deleteSender(runtime, remoteRow);
  else recordSenderConflict(runtime, { method: 'DELETE', row: baseSender, remoteRow });
}
