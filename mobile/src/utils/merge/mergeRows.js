import { mergeEvents } from './mergeEvents';
import { mergeFields } from './mergeFields';
import { getContentFields } from './writeFields';

const RECORDING_FIELDS = ['recordingId', 'recording'];
const STORY_RULES = {
  fieldGroups: [['albumId', 'mode'], RECORDING_FIELDS],
  listKeys: { slides: 'mediaItemId' },
};

function mergeStories(sides, fields, winner) {
  const story = mergeFields(sides, fields, { ...STORY_RULES, winner });
  return { ...story, slideCount: story.slides.length, cover: story.slides[0]?.mediaItem ?? null };
}

function mergeNotes(sides, fields, winner) {
  return mergeFields(sides, fields, { fieldGroups: [RECORDING_FIELDS], winner });
}

function mergeIndependentFields(sides, fields, winner) {
  return mergeFields(sides, fields, { winner });
}

/** Only a resource with lists, or with fields that belong together, is listed here. */
const MERGERS_BY_RESOURCE_NAME = { events: mergeEvents, notes: mergeNotes, stories: mergeStories };

function selectNewerSide(localRow, remoteRow) {
  return Date.parse(localRow.updatedAt) > Date.parse(remoteRow.updatedAt) ? 'local' : 'remote';
}

/**
 * Returns remoteRow with the changes from baseRow to localRow applied.
 * @param {object | null} baseRow Without one, the changes are unknown and winner's row stays whole.
 * @param {import('../../api/resource').Resource} resource
 * @param {'local' | 'remote'} [winner] The side that stays where both changed one field.
 */
export function mergeRows(
  baseRow,
  localRow,
  remoteRow,
  resource,
  winner = selectNewerSide(localRow, remoteRow),
) {
  const sides = { base: baseRow, local: localRow, remote: remoteRow };
  const mergeSides = MERGERS_BY_RESOURCE_NAME[resource.name] ?? mergeIndependentFields;
  const row = baseRow
    ? mergeSides(sides, getContentFields(resource), winner)
    : { ...localRow, ...remoteRow, ...sides[winner] };
  const { updatedAt } = sides[selectNewerSide(localRow, remoteRow)];
  return { ...row, version: remoteRow.version, updatedAt };
}
