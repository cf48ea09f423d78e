import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { dark, light, PaletteContext } from '../../theme';

export default function PaletteProvider({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const appearance = useSetting('appearance');
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  // So that the system's pickers and menus match.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);
  return (
    <PaletteContext value={isDark ? dark : light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
