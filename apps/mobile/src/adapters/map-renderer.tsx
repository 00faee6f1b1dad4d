import {
  DIAGRAM,
  getBounds,
  type RouteGeometry,
  toLineString,
  toPosition,
} from '@foyer/contracts/route-geometry';
import { Icon, useTheme } from '@foyer/mobile-ui';
import Mapbox, { Camera, LineLayer, MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const MAX_ZOOM_LEVEL = 18;
const CAMERA_PADDING = {
  paddingTop: DIAGRAM.padding,
  paddingRight: DIAGRAM.padding,
  paddingBottom: DIAGRAM.padding,
  paddingLeft: DIAGRAM.padding,
};

interface TileMapProps extends RouteGeometry {
  onLoad: () => void;
  /** Never called on Android, so the caller also needs a timeout. */
  onError: () => void;
}

export interface MapRenderer {
  /** Fills its parent with a map of the pin and route. null when no map service is configured. */
  TileMap: ComponentType<TileMapProps> | null;
}

function MapboxMap({ entrance, route, onLoad, onError }: TileMapProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { southWest, northEast } = getBounds({ entrance, route });
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={scheme === 'dark' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
      // Android's SurfaceView ignores the parent's opacity and rounded corners.
      surfaceView={false}
      scaleBarEnabled={false}
      scrollEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
    >
      <Camera
        bounds={{ sw: toPosition(southWest), ne: toPosition(northEast) }}
        padding={CAMERA_PADDING}
        maxZoomLevel={MAX_ZOOM_LEVEL}
        animationMode="none"
      />
      {route.length > 0 && (
        <ShapeSource id="route" shape={toLineString(route)}>
          <LineLayer
            id="route-line"
            style={{ lineColor: colors.info, lineWidth: 5, lineCap: 'round', lineJoin: 'round' }}
          />
        </ShapeSource>
      )}
      {entrance && (
        <MarkerView coordinate={toPosition(entrance)} anchor={{ x: 0.5, y: 1 }} allowOverlap>
          <Icon name="location" size={36} color="accent" />
        </MarkerView>
      )}
    </MapView>
  );
}

/** Without `accessToken` no Mapbox function is called, because each one then crashes on Android. */
export function createNativeMapRenderer(accessToken: string | undefined): MapRenderer {
  if (!accessToken) return { TileMap: null };

  const configureMapbox = async (): Promise<void> => {
    await Mapbox.setAccessToken(accessToken);
    Mapbox.setTelemetryEnabled(false);
  };

  function TileMap(props: TileMapProps): ReactElement | null {
    const [isConfigured, setIsConfigured] = useState(false);
    const { onError } = props;
    useEffect(() => {
      if (!isConfigured) configureMapbox().then(() => setIsConfigured(true), onError);
    }, [isConfigured, onError]);
    return isConfigured ? <MapboxMap {...props} /> : null;
  }

  return { TileMap };
}
