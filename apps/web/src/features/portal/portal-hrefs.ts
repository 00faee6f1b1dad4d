export function getPersonHref(membershipId: string): string {
  return `/manage/people?person=${membershipId}`;
}

export function getUnitHref(unitId: string): string {
  return `/manage/units?unit=${unitId}`;
}

/** For a door or a kiosk. */
export function getDeviceHref(deviceId: string): string {
  return `/manage/doors?device=${deviceId}`;
}
