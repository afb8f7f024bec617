/** `crypto.randomUUID` is missing over plain http, which is how a phone tries a laptop's server. */
export function newId(): string {
  const hex = Array.from(crypto.getRandomValues(new Uint8Array(15)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
