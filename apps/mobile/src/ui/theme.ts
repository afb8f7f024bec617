import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { palettes, type Colours } from './tokens';

function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColours(): Colours {
  return palettes[useScheme()];
}

/** Builds a component's styles once for each theme, and returns the hook that picks between them. */
export function makeStyles<const T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colours: Colours) => T,
): () => T {
  const sheets = { light: build(palettes.light), dark: build(palettes.dark) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** True once text can be drawn. If a font fails to load, the system's takes its place. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    Nunito_500Medium,
    Nunito_700Bold,
    Nunito_800ExtraBold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
