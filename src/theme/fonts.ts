import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';

export const FONT_FILES = {
  'Pretendard-Regular': regular,
  'Pretendard-Bold': bold,
};

// No fontWeight: with one, Android drops a font loaded at run time for the system's.
export const fonts = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-Bold' },
} as const;
