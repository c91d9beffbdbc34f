import DeleteAccountScreen from '../../screens/privacy/DeleteAccountScreen';
import ExportScreen from '../../screens/privacy/ExportScreen';

export const routes = [
  { name: 'Export', component: ExportScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
