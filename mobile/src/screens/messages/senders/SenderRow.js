import { LinkRow, SurfaceCard } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import SenderAvatar from '../SenderAvatar';

export default function SenderRow({ sender, onPress }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  return (
    <SurfaceCard isPadded={false}>
      <LinkRow
        leading={!shouldStack && <SenderAvatar sender={sender} />}
        title={sender.name ?? translate('messages.unknownSender')}
        value={sender.isBlocked && translate('messages.senders.blocked')}
        subtitle={sender.displayNumber}
        onPress={onPress}
      />
    </SurfaceCard>
  );
}
