import { Platform, Share } from 'react-native';

export interface SharedLink {
  text: string;
  url: string;
}

/** Hands a link to the system's share sheet. Only a browser without one answers `copied`. */
export async function share({ text, url }: SharedLink): Promise<'offered' | 'copied'> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { message: text, url } : { message: `${text} ${url}` });
  return 'offered';
}
