import { Banner, LinkRow, QueryState, RowGroup, ScreenFrame, SurfaceCard } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useSeniorDevice } from '../../hooks/care/useSeniorDevice';
import OfflineBanner from '../shared/OfflineBanner';
import AwaitingReportState from './AwaitingReportState';
import DeviceStatusRows from './DeviceStatusRows';
import SeniorSummary from './SeniorSummary';

// A longer name would not fit the header. The card below it shows the name in full.
const MAX_TITLE_NAME_LENGTH = 20;

export default function DeviceStatusScreen() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { isSenior } = useSession();
  const { senior } = useGroup();
  const { status, ...deviceQuery } = useSeniorDevice();
  const name = senior?.displayName;
  const titleKey =
    name?.length <= MAX_TITLE_NAME_LENGTH ? 'care.status.title' : 'account.pairing.pairedTitle';

  return (
    <ScreenFrame title={translate(titleKey, { name })}>
      <OfflineBanner message={translate('care.status.viewerOffline')} />
      <QueryState
        query={deviceQuery}
        isEmpty={!status || !senior}
        emptyState={<AwaitingReportState />}
      >
        <SurfaceCard>
          <SeniorSummary senior={senior} status={status} />
        </SurfaceCard>
        {status?.health === 'offline' && (
          <Banner message={translate('care.status.offlineAdvice')} />
        )}
        <DeviceStatusRows status={status} />
        {!isSenior && (
          <RowGroup>
            <LinkRow
              icon="options"
              title={translate('care.remote.title')}
              subtitle={translate('care.remote.description')}
              onPress={() => openRoute('RemoteSettings')}
            />
          </RowGroup>
        )}
      </QueryState>
    </ScreenFrame>
  );
}
