import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import type { LoopViewProps } from './loopView';

function configurePlayer(player: VideoPlayer): void {
  // The iOS default is `doNotMix`, which stops the user's music even when the player is muted.
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
  player.loop = true;
  // Both default to true. The second would send the loop to an AirPlay screen.
  player.keepScreenOnWhilePlaying = false;
  player.allowsExternalPlayback = false;
}

export function NativeLoopView({ source, isPlaying, onFirstFrame }: LoopViewProps) {
  const player = useVideoPlayer(source, configurePlayer);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores rounded corners and lags behind a moving sheet.
      surfaceType="textureView"
      onFirstFrameRender={onFirstFrame}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
