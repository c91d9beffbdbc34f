import { act } from '@testing-library/react-native';
import { pressControl } from '../../support/controls';
import { renderScreen } from '../../support/renderScreen';

export const renderSend = (options) => renderScreen({ route: 'Send', ...options });

export const selectPhoto = (number) => pressControl(`Photo ${number}`, 'checkbox');

export async function recordVoice({ audioRecorder }) {
  await pressControl('Voice');
  await pressControl('Start recording');
  await act(async () => audioRecorder.emitProgress({ durationMs: 6000 }));
  await pressControl('Stop');
  await pressControl('Done');
}
