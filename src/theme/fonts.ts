import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  'Pretendard-Regular': regular,
  'Pretendard-Bold': bold,
};

// No fontWeight: with one, Android drops a font loaded at run time for the system's.
export const fonts: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-Bold' },
};
