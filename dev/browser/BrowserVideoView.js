import { useEffect, useRef } from 'react';

/** The browser's counterpart of mobile/src/device/calls/VideoView.js. */
export default function BrowserVideoView({ stream, contentFit, isMirrored, onSizeChange }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onResize={({ target }) =>
        onSizeChange({ width: target.videoWidth, height: target.videoHeight })
      }
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: contentFit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
