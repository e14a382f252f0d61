import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';

export const FONT_ASSETS = {
  HankenGrotesk_500Medium,
  HankenGrotesk_700Bold,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
};
