import DeviceReportHost from '../../screens/care/DeviceReportHost';
import DeviceStatusScreen from '../../screens/care/DeviceStatusScreen';
import NightClockHost from '../../screens/care/NightClockHost';
import RemoteSettingsScreen from '../../screens/care/RemoteSettingsScreen';

export const routes = [
  { name: 'DeviceStatus', component: DeviceStatusScreen },
  { name: 'RemoteSettings', component: RemoteSettingsScreen, autoReturn: 'editor' },
];

export const hosts = [DeviceReportHost, NightClockHost];
