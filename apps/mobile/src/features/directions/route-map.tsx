import { DIAGRAM } from '@foyer/contracts/route-geometry';
import type { RouteMapContent } from '@foyer/contracts/route-map';
import { createThemedStyles, RADII } from '@foyer/mobile-ui';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { RouteDiagram } from './route-diagram';

const MAP_LOAD_TIMEOUT_MS = 10_000;

type MapStatus = 'loading' | 'loaded' | 'failed';

/** Shows the diagram at once, and replaces it with a map if the tiles load. */
export function RouteMap(content: RouteMapContent): ReactElement {
  const styles = useStyles();
  const { TileMap } = useAdapters().mapRenderer;
  const [status, setStatus] = useState<MapStatus>(TileMap ? 'loading' : 'failed');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <View style={styles.frame}>
      {TileMap && status !== 'failed' && (
        <View style={[StyleSheet.absoluteFill, status === 'loading' && styles.transparent]}>
          <TileMap
            {...content.geometry}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </View>
      )}
      {status !== 'loaded' && <RouteDiagram {...content} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: DIAGRAM.width / DIAGRAM.height,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  transparent: { opacity: 0 },
}));
