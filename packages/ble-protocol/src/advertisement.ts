import { createDataView, encodeUuid } from './bytes';

/** The Bluetooth SIG's identifier for a company that has not been assigned one. */
const COMPANY_ID = 0xffff;
const MANUFACTURER_DATA_BYTE_LENGTH = 6;

const AD_TYPES = { flags: 0x01, serviceUuids128: 0x07, manufacturerData: 0xff };
/** LE General Discoverable Mode, BR/EDR Not Supported. */
const FLAGS = 0x06;

export interface Beacon {
  beaconUuid: string;
  beaconMajor: number;
  beaconMinor: number;
}

/** The fields of an advertisement, as a phone's Bluetooth stack reports them. */
export interface AdvertisementFields {
  serviceUuids: string[];
  manufacturerData: Uint8Array;
}

function encodeAdStructure(adType: number, data: Uint8Array): number[] {
  return [data.byteLength + 1, adType, ...data];
}

export function encodeManufacturerData({ beaconMajor, beaconMinor }: Beacon): Uint8Array {
  const bytes = new Uint8Array(MANUFACTURER_DATA_BYTE_LENGTH);
  const view = createDataView(bytes);
  view.setUint16(0, COMPANY_ID, true);
  view.setUint16(2, beaconMajor);
  view.setUint16(4, beaconMinor);
  return bytes;
}

/** Not an iBeacon frame, which iOS and Android withhold from a Bluetooth scan. */
export function encodeAdvertisement(beacon: Beacon): Uint8Array {
  return Uint8Array.from([
    ...encodeAdStructure(AD_TYPES.flags, Uint8Array.of(FLAGS)),
    ...encodeAdStructure(AD_TYPES.serviceUuids128, encodeUuid(beacon.beaconUuid).reverse()),
    ...encodeAdStructure(AD_TYPES.manufacturerData, encodeManufacturerData(beacon)),
  ]);
}

/** Returns null for an advertisement that is not a door's. */
export function decodeBeacon({
  serviceUuids,
  manufacturerData,
}: AdvertisementFields): Beacon | null {
  const [serviceUuid] = serviceUuids;
  if (!serviceUuid || manufacturerData.byteLength !== MANUFACTURER_DATA_BYTE_LENGTH) return null;
  const view = createDataView(manufacturerData);
  if (view.getUint16(0, true) !== COMPANY_ID) return null;
  return {
    beaconUuid: serviceUuid.toLowerCase(),
    beaconMajor: view.getUint16(2),
    beaconMinor: view.getUint16(4),
  };
}

export function isSameBeacon(firstBeacon: Beacon, secondBeacon: Beacon): boolean {
  return (
    firstBeacon.beaconUuid === secondBeacon.beaconUuid &&
    firstBeacon.beaconMajor === secondBeacon.beaconMajor &&
    firstBeacon.beaconMinor === secondBeacon.beaconMinor
  );
}
