export function getPersonHref(membershipId: string): string {
  return `/manage/people?person=${membershipId}`;
}

export function getUnitHref(unitId: string): string {
  return `/manage/units?unit=${unitId}`;
}

export function getPassHref(passId: string): string {
  return `/manage/passes?passId=${passId}`;
}

/** For a door or a kiosk. */
export function getDeviceHref(deviceId: string): string {
  return `/manage/doors?device=${deviceId}`;
}

/** Makes `href` select the community before it opens. */
export function addCommunityToHref(href: string, communityId: string): string {
  const url = new URL(href, window.location.origin);
  url.searchParams.set('community', communityId);
  return url.pathname + url.search;
}
