import { isIPv4 } from 'node:net';

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

// A subscriber typically holds a whole /56 and can rotate through it at no cost.
const IPV6_PREFIX_BYTES = 7;

/** The rate-limit key of the caller: an IPv4 address, or an IPv6 /56. */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>): string {
  if (isIPv4(ip)) return ip;
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return `${Buffer.from(address.toByteArray()).toString('hex', 0, IPV6_PREFIX_BYTES)}/56`;
}
