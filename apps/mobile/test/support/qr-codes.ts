import { screen } from '@testing-library/react-native';
import SvgQrCode from 'react-native-qrcode-svg';

export async function findQrCodeValue(label) {
  return (await screen.findByLabelText(label)).findByType(SvgQrCode).props.value;
}
