import { IconTile } from '../../components';
import { useGroup } from '../../hooks/account/useGroup';
import MemberAvatar from '../shared/MemberAvatar';

/** A sender whom the family gave a member's name has that member's photo. */
export default function SenderAvatar({ sender: { name, isBlocked }, size = 52, hasRing }) {
  const { group } = useGroup();
  if (isBlocked) return <IconTile icon="ban" tone="danger" size={size} />;
  if (!name) return <IconTile icon="help" tone="warning" size={size} />;
  const member = group?.members.find(({ displayName }) => displayName === name);
  return <MemberAvatar member={member ?? { displayName: name }} size={size} hasRing={hasRing} />;
}
