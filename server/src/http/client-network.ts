import ipaddr from 'ipaddr.js';

/** One subscriber usually holds a whole /64, and can send from any address in it. */
const IPV6_PREFIX_LENGTH = 64;

/** Returns what per-client limits count: an IPv4 address, or the network of an IPv6 address. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.IPv6.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
