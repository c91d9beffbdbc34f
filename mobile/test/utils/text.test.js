import { getInitials } from '../../src/utils/text';

test.each([
  [' marie  roy tremblay', 'MR'],
  ['Ada (fille)', 'AF'],
  ['Ada - « fille »', 'AF'],
  ['🇨🇦 Marie Roy', 'MR'],
  ['🇫🇷e\u0301lise ❤️', 'É'],
  ['Dr Roy 2', 'DR'],
  ['Ада 李', 'А李'],
  ['👨‍👩‍👧 3', ''],
])('the initials of %j are %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
