import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mic from 'lucide-react-native/icons/mic';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo } from 'react';
import { Group, RowContent } from '../ui';

export default memo(function PrivacyFacts() {
  return (
    <Group caption="Privacy">
      <RowContent
        glyph={EyeOff}
        label="No account, no tracking"
        description="Wayword has no sign-in, adverts or analytics, and shares nothing with anyone."
      />
      <RowContent
        glyph={Smartphone}
        label="Your records stay here"
        description="History, cards and chats are kept on this phone and left out of its cloud backups. To move them, save a backup file in Settings."
      />
      <RowContent
        glyph={Server}
        label="The server keeps nothing"
        description="What you translate or ask goes only to the server named in Settings, which answers and then forgets it."
      />
      <RowContent
        glyph={Camera}
        label="Photos are read, then deleted"
        description="They are sent without their place or time. A photo in your gallery is never changed."
      />
      <RowContent
        glyph={Mic}
        label="Your voice is not kept"
        description="This phone recognises it where it can, and otherwise the server does. It never goes to Apple or Google."
      />
    </Group>
  );
});
