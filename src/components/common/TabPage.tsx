import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { useLinks } from '../../hooks/useLinks';
import { IconButton, Page, type PageProps } from '../ui';

/** The first page of a tab, which has the gear. */
export default memo(function TabPage(page: Omit<PageProps, 'trailing'>) {
  const { openSettings } = useLinks();
  return (
    <Page
      {...page}
      trailing={
        <IconButton glyph={Settings} label="Settings" onPress={openSettings} />
      }
    />
  );
});
