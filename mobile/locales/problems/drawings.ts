import { defineText } from '../defineText';

export const drawings = defineText(
  {
    'scale-needs-points': 'Tap two points on the drawing first.',
    'scale-points-too-close': 'The two points are too close together.',
    'distance-not-positive': 'Enter a distance greater than 0.',
    'distance-too-large': 'This distance is too large for a drawing.',
    'not-an-image': 'This file is not a JPEG or PNG image.',
    'image-damaged': 'This image is damaged or incomplete.',
    'image-too-large': 'This image is larger than 25 MB.',
    'image-too-many-pixels': 'This image has more than 150 megapixels.',
    'image-progressive-too-large':
      'This image is too large for a progressive JPEG or an interlaced PNG. Save it without that option, or smaller.',
    'ratio-unreadable': 'Enter the ratio as 1:100, or just 100.',
    'not-a-pdf': 'This file is not a PDF.',
    'pdf-protected': 'This PDF is protected by a password. Save a copy without it.',
    'pdf-damaged': 'This PDF is damaged and cannot be read.',
    'pdf-too-large': 'This PDF is larger than 100 MB.',
    'pdf-too-complex': 'This page needs too much time or memory. Add it as an image.',
  },
  {
    'scale-needs-points': '先に図面上の2点をタップしてください。',
    'scale-points-too-close': '2点が近すぎます。',
    'distance-not-positive': '0より大きい距離を入力してください。',
    'distance-too-large': '距離が大きすぎます。',
    'not-an-image': 'JPEGまたはPNGの画像ではありません。',
    'image-damaged': '画像が壊れているか、途中で切れています。',
    'image-too-large': '画像が25MBを超えています。',
    'image-too-many-pixels': '画像が1億5000万画素を超えています。',
    'image-progressive-too-large':
      'プログレッシブJPEG・インターレースPNGとしては大きすぎます。その設定を外すか、縮小して保存してください。',
    'ratio-unreadable': '縮尺は 1/100 または 100 のように入力してください。',
    'not-a-pdf': 'PDFファイルではありません。',
    'pdf-protected': 'PDFがパスワードで保護されています。保護を解除して保存してください。',
    'pdf-damaged': 'PDFが壊れていて読み取れません。',
    'pdf-too-large': 'PDFが100MBを超えています。',
    'pdf-too-complex':
      'このページは処理に時間またはメモリがかかりすぎます。画像として追加してください。',
  },
);
