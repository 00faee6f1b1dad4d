import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

export function createFakeQrScanner({ isPermissionGranted = true } = {}) {
  const scanner = {
    isPermissionGranted,
    hasPermission: async () => scanner.isPermissionGranted,
    requestPermission: async () => scanner.isPermissionGranted,
    Viewfinder: (props) => <View testID="viewfinder" {...props} />,
  };
  return scanner;
}

/** Reports `text` twice, as a camera does for consecutive frames. */
export async function scanQrCode(text) {
  const viewfinder = await screen.findByTestId('viewfinder');
  await act(async () => {
    fireEvent(viewfinder, 'scan', text);
    fireEvent(viewfinder, 'scan', text);
  });
}
