import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Notice } from '../ui';

export default memo(function UnreadNotice() {
  return <Notice glyph={TriangleAlert} message="Some text could not be read" />;
});
