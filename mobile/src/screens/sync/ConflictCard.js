import { useLocale } from '../../context/LocaleContext';
import { useNoticeCards } from '../../hooks/noticeboard/useNoticeCards';
import { useStories } from '../../hooks/stories/useStories';
import { useConflict } from '../../hooks/sync/useConflict';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { useDeviceMinute } from '../../hooks/ui/useDeviceMinute';
import { describeDifferences, ROW_DESCRIBERS } from '../../utils/conflicts/describeVersions';
import ComparisonCard, { useDiscardAction } from './ComparisonCard';

const SIDES = ['local', 'remote'];

function TwoEditsCard({ conflict, linesBySide, ...cardProps }) {
  const { translate } = useLocale();
  const { sideInUse, remoteRow, chooseVersion, dismissConflict } = conflict;
  const [runChoice, isChoosing] = useAsyncAction(chooseVersion);
  const unusedSides = SIDES.filter((side) => side !== sideInUse);
  const discardAction = useDiscardAction(sideInUse ? unusedSides[0] : 'both', dismissConflict);

  return (
    <ComparisonCard
      {...cardProps}
      versions={SIDES.map((side) => ({
        title: translate(`conflicts.versions.${side}`),
        lines: linesBySide[side],
        isInUse: side === sideInUse,
      }))}
      closeAction={discardAction}
      actions={unusedSides.map((side) => ({
        label: translate(`conflicts.use.${side}`),
        isDisabled: isChoosing || !remoteRow,
        onPress: () => runChoice(side),
      }))}
    />
  );
}

function DeletedRowCard({ conflict, linesBySide, ...cardProps }) {
  const { translate } = useLocale();
  const [restoreRow, isRestoring] = useAsyncAction(conflict.restoreRow);
  const discardAction = useDiscardAction('local', conflict.dismissConflict);

  return (
    <ComparisonCard
      {...cardProps}
      versions={[{ title: translate('conflicts.versions.local'), lines: linesBySide.local }]}
      closeAction={discardAction}
      actions={[
        { label: translate('conflicts.restore'), isLoading: isRestoring, onPress: restoreRow },
      ]}
    />
  );
}

function RefusedDeletionCard({ conflict, linesBySide, ...cardProps }) {
  const { translate } = useLocale();
  const [confirmDeletion, isDeleting] = useConfirmedAction(
    {
      title: translate('conflicts.deleteQuestion'),
      message: translate('conflicts.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    },
    conflict.repeatDeletion,
  );

  return (
    <ComparisonCard
      {...cardProps}
      versions={[
        { title: translate('conflicts.versions.deleted'), lines: linesBySide.local },
        { title: translate('conflicts.versions.changed'), lines: linesBySide.remote },
      ]}
      closeAction={{ label: translate('conflicts.keep'), onPress: conflict.dismissConflict }}
      actions={[
        {
          variant: 'dangerTinted',
          label: translate('conflicts.deleteAnyway'),
          isLoading: isDeleting,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}

const CARDS_BY_KIND = {
  twoEdits: TwoEditsCard,
  deletedRow: DeletedRowCard,
  refusedDeletion: RefusedDeletionCard,
};

/** Shows an outbox entry whose status is 'conflict', with the actions that resolve it. */
export default function ConflictCard({ entry }) {
  const locale = useLocale();
  const conflict = useConflict(entry);
  const { timeZone } = useDeviceMinute();
  const context = {
    locale,
    timeZone,
    cards: useNoticeCards().cards,
    stories: useStories().stories,
  };
  const { kind, localRow, remoteRow } = conflict;
  const resourceName = entry.resource.name;
  const { icon, getName } = ROW_DESCRIBERS[resourceName];
  const Card = CARDS_BY_KIND[kind];

  return (
    <Card
      conflict={conflict}
      icon={icon}
      title={locale.translate(`conflicts.${kind}.title`, { name: getName(localRow, locale) })}
      message={locale.translate(`conflicts.${kind}.message`)}
      linesBySide={{
        local: describeDifferences(resourceName, localRow, remoteRow, context),
        remote: remoteRow ? describeDifferences(resourceName, remoteRow, localRow, context) : [],
      }}
    />
  );
}
