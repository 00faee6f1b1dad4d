import { type NetworkInterfaceInfo, networkInterfaces } from 'node:os';

// Container bridges, virtual machines and VPN tunnels, which a phone cannot reach.
const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|tailscale|u?tun|vboxnet|veth|virbr|vmnet|wg)/i;

export function findLanAddress(
  addressesByInterface: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string | undefined {
  return Object.entries(addressesByInterface)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .find((address) => !address.startsWith('169.254.'));
}

/** The host at which a phone reaches this machine. */
export function getLanHost(): string {
  return process.env.LAN_ADDRESS || findLanAddress(networkInterfaces()) || 'localhost';
}
