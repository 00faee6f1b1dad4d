import { RING_CHANNELS, type RingChannelName } from '@foyer/contracts/ring-settings';
import { Injectable } from '@nestjs/common';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { Recipient } from '../visits/recipients.repository';
import type { VisitWithKiosk } from '../visits/visits.repository';

/** Why participants are out of a call. After "declined" it may still ring for other recipients. */
export type StopCause = 'answered_elsewhere' | 'declined' | 'ended';

export interface RungMember {
  communityId: string;
  membershipId: string;
}

export interface RingDestination {
  membershipId: string;
  /** A phone number, an email address or a device's name. Only the member sees it. */
  destination: string;
}

/** One transport over which a call's recipients are rung. */
export interface RingChannel {
  readonly name: RingChannelName;
  /** Whether the operator has set the channel up. Settings lists it only then. */
  isAvailable(): boolean;
  /** Those of the members whom the channel can ring, whether or not they have switched it off. */
  listDestinations(membershipIds: string[]): Promise<RingDestination[]>;
  /** Runs outside transactions and beside the other channels. A rejection is logged. */
  startRinging(visit: VisitWithKiosk, recipient: Recipient): Promise<void>;
  /** Runs after the commit. It includes the answering participant when the call ends. */
  stopRinging(visit: VisitWithKiosk, participantIds: string[], cause: StopCause): void;
  /** Rings the member without a visit. Returns false if nothing was sent. */
  placeTestCall(member: MemberPrincipal): Promise<boolean>;
}

/** The module that implements a channel registers it here. */
@Injectable()
export class RingChannels {
  private readonly channelByName = new Map<RingChannelName, RingChannel>();

  registerChannel(channel: RingChannel): void {
    this.channelByName.set(channel.name, channel);
  }

  listChannels(): RingChannel[] {
    return RING_CHANNELS.flatMap((name) => this.channelByName.get(name) ?? []);
  }
}
