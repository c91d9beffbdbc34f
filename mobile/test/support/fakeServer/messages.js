import { randomUUID } from 'node:crypto';
import { HttpError } from './router';

/** Adds the message list, read receipts, their senders, and an inbox that no request changes. */
export function installMessages(server) {
  const messages = [];

  /** Delivers a message as the webhook would. A null senderName is an unknown sender. */
  server.addMessage = (groupId, { senderName = 'Léa', ...fields } = {}) => {
    const message = {
      id: randomUUID(),
      sender: {
        id: randomUUID(),
        version: 1,
        name: senderName,
        phoneNumber: '+15145550117',
        displayNumber: '(514) 555-0117',
        isBlocked: false,
      },
      body: 'Hello',
      photos: [],
      rejectedPhotoCount: 0,
      rejectedAttachmentKinds: [],
      receivedAt: server.getTimestamp(),
      readAt: null,
      ...fields,
    };
    messages.unshift(message);
    server.notifyChange(groupId, 'messages');
    return message;
  };

  server.addRoute('GET /messages', ({ query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit);
    return {
      items: messages.slice(startIndex, endIndex).map((message) => ({ ...message })),
      nextCursor: endIndex < messages.length ? String(endIndex) : null,
      unreadCount: messages.filter(({ readAt }) => readAt === null).length,
    };
  });
  server.addRoute('DELETE /messages/:id', ({ params }) => {
    messages.splice(
      messages.findIndex(({ id }) => id === params.id),
      1,
    );
  });
  server.addRoute('PUT /read-receipts/:id', ({ params, body }) => {
    messages.find(({ id }) => id === params.id).readAt = body.updatedAt;
  });
  server.addRoute('GET /group/inbox', ({ group }) => ({
    phoneNumber: group.phoneNumber,
    displayNumber: group.phoneNumber,
    isCountrySupported: ['CA', 'GB', 'US'].includes(group.country),
    numberReleaseAt: group.numberReleaseAt ?? null,
    acceptsNamedSendersOnly: false,
  }));
  server.addRoute('GET /message-senders', () => ({
    items: messages.map(({ sender, body }) => ({ ...sender, latestExcerpt: body })),
  }));
  server.addRoute('PUT /group/inbox', () => undefined);
  server.addRoute('PUT /message-senders', ({ body: { name, isBlocked, ...request } }) => {
    const digits = request.phoneNumber.replace(/\D/g, '');
    const sender = messages.find((message) => message.sender.phoneNumber.endsWith(digits))?.sender;
    if (!sender || (name === (sender.name ?? '') && isBlocked === sender.isBlocked)) return;
    if (request.baseVersion !== sender.version)
      throw new HttpError(409, 'edit_conflict', { sender });
    Object.assign(sender, { name: name || null, isBlocked, version: sender.version + 1 });
  });
}
