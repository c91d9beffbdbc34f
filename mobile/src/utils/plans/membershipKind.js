/**
 * Returns what decides whether userId can leave group, and what becomes of its content.
 * @returns {'member'|'soleMember'|'ownerWithSenior'|'ownerWithFamily'}
 */
export function getMembershipKind(group, userId) {
  if (group.ownerId !== userId) return 'member';
  const otherMembers = group.members.filter(({ id }) => id !== userId);
  if (otherMembers.length === 0) return 'soleMember';
  return otherMembers.some(({ role }) => role === 'family') ? 'ownerWithFamily' : 'ownerWithSenior';
}
