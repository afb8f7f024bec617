const address = process.env.EXPO_PUBLIC_API_URL as string | undefined;
if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, then build again.');

export const serverAddress = address.replace(/\/+$/, '');
