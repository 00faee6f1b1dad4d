import type { Page } from '@playwright/test';

export const MAPBOX_TOKEN = `pk.${btoa('{"u":"test","a":"test"}')}.test`;

const MAPBOX_URL = /^https:\/\/[^/]*mapbox\.com\//;
const MAP_STYLE = {
  version: 8,
  sources: {
    streets: { type: 'vector', tiles: ['https://api.mapbox.com/v4/test/{z}/{x}/{y}.pbf'] },
  },
  layers: [{ id: 'roads', type: 'line', source: 'streets', 'source-layer': 'road' }],
};

interface MapRequest {
  url: string;
  headers: Record<string, string>;
  body: string | null;
}

/** Answers requests to Mapbox locally, with empty tiles, and appends each to the returned array. */
export async function interceptMapbox(page: Page, tileStatus = 200): Promise<MapRequest[]> {
  const mapRequests: MapRequest[] = [];
  await page.context().route(MAPBOX_URL, async (route, request) => {
    const url = request.url();
    mapRequests.push({ url, headers: await request.allHeaders(), body: request.postData() });
    if (url.includes('/styles/')) return route.fulfill({ json: MAP_STYLE });
    return route.fulfill({ status: url.includes('.pbf') ? tileStatus : 200, body: '' });
  });
  return mapRequests;
}
