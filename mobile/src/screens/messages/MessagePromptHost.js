import { useSession } from '../../context/SessionContext';
import { useMessagePrompt } from '../../hooks/messages/useMessagePrompt';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import MessagePrompt from './MessagePrompt';

function SimpleModePrompt() {
  const { message, closePrompt } = useMessagePrompt();
  return message && <MessagePrompt message={message} onClose={closePrompt} />;
}

export default function MessagePromptHost() {
  const { isSenior } = useSession();
  const { simpleMode } = useDeviceSettings().settings;
  return isSenior && simpleMode && <SimpleModePrompt />;
}
