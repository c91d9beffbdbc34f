import { defineResource } from './resource';

/** @typedef {import('./schema').components['schemas']['MessageList']} MessagePage */
/** @typedef {import('./schema').components['schemas']['InboxRead']} Inbox */
/** @typedef {import('./schema').components['schemas']['SenderSummary']} Sender */

const PAGE_SIZE = 50;

export const MESSAGES_RESOURCE_NAME = 'messages';

/** A receipt has the id of its message. */
export const READ_RECEIPTS = defineResource({
  name: 'readReceipts',
  path: '/read-receipts',
  methods: ['PUT'],
  affectedNames: [MESSAGES_RESOURCE_NAME],
  isDisposable: true,
});

/** A sender is written by its number, with putSender, and not through the outbox. */
export const SENDERS = defineResource({
  name: 'messageSenders',
  path: '/message-senders',
  methods: ['GET'],
});

/** @returns {Promise<MessagePage>} */
async function fetchMessagePage(client, cursor, signal) {
  return (await client.get('/messages', { params: { cursor, limit: PAGE_SIZE }, signal })).data;
}

/** @returns {Promise<Inbox>} */
async function fetchInbox(client, signal) {
  return (await client.get('/group/inbox', { signal })).data;
}

export function buildMessagesQuery(client) {
  return {
    queryKey: [MESSAGES_RESOURCE_NAME],
    queryFn: ({ pageParam, signal }) => fetchMessagePage(client, pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** The key begins with `group`, because the inbox depends on the group's country and plan. */
export function buildInboxQuery(client) {
  return { queryKey: ['group', 'inbox'], queryFn: ({ signal }) => fetchInbox(client, signal) };
}

export async function deleteMessage(client, messageId) {
  await client.delete(`/messages/${messageId}`);
}

export async function assignPhoneNumber(client) {
  await client.post('/group/phone-number');
}

export async function saveInbox(client, { acceptsNamedSendersOnly }) {
  await client.put('/group/inbox', { acceptsNamedSendersOnly });
}

export async function putSender(client, body) {
  await client.put('/message-senders', body);
}
