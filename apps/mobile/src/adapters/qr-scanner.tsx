import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface ViewfinderProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface QrScanner {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent, and runs the camera while mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function NativeViewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeQrScanner: QrScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: NativeViewfinder,
};
