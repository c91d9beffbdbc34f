import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../context/LocaleContext';
import { spacing } from '../../../theme';
import PromptLayout from '../../prompts/PromptLayout';
import CallIdentity from '../CallIdentity';
import CallControls from './CallControls';
import CallNotice from './CallNotice';
import HangUpButton from './HangUpButton';
import VideoCallLayout from './VideoCallLayout';

/** Renders a string inside a text element, so that each tick re-renders nothing else. */
function CallDuration({ connectedAtMs }) {
  const { translate, formatTimer } = useLocale();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [connectedAtMs]);

  return connectedAtMs
    ? formatTimer(Math.max(0, nowMs - connectedAtMs))
    : translate('calls.status.connecting');
}

export default function ActiveCall({ call, media, connectedAtMs, peer }) {
  const status = <CallDuration connectedAtMs={connectedAtMs} />;
  const notice = <CallNotice call={call} media={media} connectedAtMs={connectedAtMs} peer={peer} />;
  const actions = (
    <View style={styles.actions}>
      <CallControls media={media} />
      <HangUpButton />
    </View>
  );

  if (call.kind === 'voice') {
    return (
      <PromptLayout actions={actions}>
        <CallIdentity member={peer} status={status}>
          {notice}
        </CallIdentity>
      </PromptLayout>
    );
  }
  return (
    <VideoCallLayout media={media} peer={peer} status={status} notice={notice} actions={actions} />
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xl },
});
