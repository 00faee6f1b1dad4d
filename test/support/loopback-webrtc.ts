import { existsSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** Set by confineWebRtc. */
    latestPeerConnection?: RTCPeerConnection;
  }
}

const ROUTE_TABLE_PATH = '/proc/net/route';

/**
 * Makes Chromium bind one wildcard socket instead of one per interface, so that packets to 127.0.0.1
 * also come from 127.0.0.1. Without a default route, that policy yields no candidate at all.
 */
export function getLoopbackWebRtcArgs(): string[] {
  const hasDefaultRoute =
    !existsSync(ROUTE_TABLE_PATH) || /^\S+\t0{8}\t/m.test(readFileSync(ROUTE_TABLE_PATH, 'utf8'));
  return hasDefaultRoute
    ? ['--webrtc-ip-handling-policy=default_public_and_private_interfaces']
    : [];
}

/** Runs in the page. Points remote IPv4 candidates at 127.0.0.1, and drops IPv6 ones. */
export function confineWebRtc(): void {
  function replaceAddresses(text = ''): string {
    return text
      .replace(/^(a=)?candidate:\S+ \d+ \w+ \d+ \S*:.*(\r\n)?/gm, '')
      .replace(/(candidate:\S+ \d+ \w+ \d+) \S+/g, '$1 127.0.0.1');
  }

  window.RTCPeerConnection = class extends RTCPeerConnection {
    override addIceCandidate(init?: RTCIceCandidateInit | null): Promise<void> {
      return super.addIceCandidate({ ...init, candidate: replaceAddresses(init?.candidate) });
    }

    override setRemoteDescription({ type, sdp }: RTCSessionDescriptionInit): Promise<void> {
      window.latestPeerConnection = this;
      return super.setRemoteDescription({ type, sdp: replaceAddresses(sdp) });
    }
  };
}

/** Reads a counter of the page's latest connection. It is 0 while there is no such stream. */
export function getInboundStatistic(
  page: Page,
  kind: 'audio' | 'video',
  name: string,
): Promise<number> {
  return page.evaluate(
    async (query) => {
      let value = 0;
      (await window.latestPeerConnection?.getStats())?.forEach((entry) => {
        if (entry.type === 'inbound-rtp' && entry.kind === query.kind)
          value = entry[query.name] ?? 0;
      });
      return value;
    },
    { kind, name },
  );
}
