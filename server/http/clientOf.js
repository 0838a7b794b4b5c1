import { isIPv6 } from 'node:net';

/**
 * Who a request counts against in a rate limit: its address, or for IPv6 its /64 network, since
 * one household has all of that to choose from.
 * @param {{ ip: string | undefined }} request
 */
export function clientOf({ ip = '' }) {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head, tail = []] = ip.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
