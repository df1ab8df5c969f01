import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { FONTS } from './type';

export const FONT_FILES = {
  [FONTS.serif]: SourceSerif4_600SemiBold,
  [FONTS.italic]: SourceSerif4_400Regular_Italic,
};
