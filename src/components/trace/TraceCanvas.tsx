import { Canvas, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import type { TraceSource } from '@/domain/charts/liveTrace';
import { type ChannelStyle, recordTracePicture } from './recordTracePicture';

interface TraceCanvasProps {
  source: TraceSource;
  channelStyles: ChannelStyle[];
}

/** Draws `source` on the UI thread, at most once per frame and without a React render. */
export function TraceCanvas({ source, channelStyles }: TraceCanvasProps): ReactNode {
  const points = useSharedValue<Float32Array>(new Float32Array(0));
  const picture = useDerivedValue(
    () => recordTracePicture(points.get(), channelStyles),
    [points, channelStyles],
  );

  useLayoutEffect(() => {
    let frameRequestId: number | null = null;
    function publishPoints(): void {
      frameRequestId = null;
      points.set(source.getFrame().points);
    }
    publishPoints();
    const unsubscribe = source.subscribe(() => {
      frameRequestId ??= requestAnimationFrame(publishPoints);
    });
    return () => {
      unsubscribe();
      if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
    };
  }, [points, source]);

  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
