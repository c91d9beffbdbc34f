import { ScaledText } from '../../components';
import { splitBody } from '../../utils/messages/bodySegments';

/** Plain text, so a link is never tappable. Each link is a separate text, which shrinks to fit. */
export default function MessageBody({ body, textVariant = 'body' }) {
  return splitBody(body).map(({ text, isLink }, index) => (
    <ScaledText
      key={index}
      variant={isLink ? 'secondary' : textVariant}
      color={isLink ? 'secondaryText' : 'primaryText'}
    >
      {text}
    </ScaledText>
  ));
}
