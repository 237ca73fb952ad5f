import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';

// A sixth of the size of the files that the native app bundles.
export const FONT_FILES = {
  'Pretendard-Regular': regular,
  'Pretendard-Bold': bold,
};

// The weight is for Chinese, which the device's own font draws.
export const fonts = {
  regular: { fontFamily: 'Pretendard-Regular, sans-serif' },
  bold: { fontFamily: 'Pretendard-Bold, sans-serif', fontWeight: '700' },
} as const;
