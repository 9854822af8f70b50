const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const IN_MEMORY_PROTOCOLS = ['about:', 'blob:', 'data:'];

export function leavesLoopback(url) {
  if (IN_MEMORY_PROTOCOLS.includes(url.protocol)) return false;
  return !LOOPBACK_HOSTNAME_PATTERN.test(url.hostname);
}
