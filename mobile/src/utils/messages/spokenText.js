import { splitBody } from './bodySegments';
import { describeRejectedAttachments } from './rejectedAttachments';

/** "A message from Claire." */
export function buildIntroduction({ sender: { name } }, translate) {
  return translate(name ? 'messages.speech.namedSender' : 'messages.speech.unknownSender', {
    name,
  });
}

export function buildSpokenText(message, translate) {
  const count = message.photos.length;
  return [
    buildIntroduction(message, translate),
    !message.sender.name && translate('messages.unknownSenderAdvice'),
    count > 0 && translate('messages.speech.photos', { count }),
    ...describeRejectedAttachments(message, translate).map(({ text }) => text),
    ...splitBody(message.body).map(({ text, isLink }) =>
      isLink ? translate('messages.speech.link') : text,
    ),
  ]
    .filter(Boolean)
    .join(' ');
}
