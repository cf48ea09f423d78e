import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useLinks } from '../../hooks/useLinks';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useAppDispatch } from '../../store/hooks';
import { changeSettings } from '../../store/settings';
import { space, TAP_TARGET, themedStyles } from '../../theme';
import { AppText, Button, IconButton, Inline, Panel } from '../ui';

/** Greets a new user. It stays for as long as the app has no server to talk to. */
export default memo(function WelcomeCard() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { openServerSettings } = useLinks();
  const { build } = useServices();
  const hasServer = !!(useSetting('serverAddress') || build.serverAddress);
  if (useSetting('welcomeDismissed') && hasServer) {
    return null;
  }
  return (
    <Panel style={styles.card}>
      <Inline style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          Welcome to Wayword
        </AppText>
        {hasServer && (
          <IconButton
            glyph={X}
            tone="secondary"
            label="Dismiss welcome"
            onPress={() => dispatch(changeSettings({ welcomeDismissed: true }))}
          />
        )}
      </Inline>
      <AppText variant="small" tone="secondary">
        {hasServer
          ? 'Whatever you type, say or scan is one tap from the tutor, a card and a story. There is no account, and your records stay on this phone.'
          : 'Wayword translates on a server of your choice, which keeps nothing. Add its address to begin.'}
      </AppText>
      {!hasServer && (
        <Button
          label="Add server address"
          onPress={openServerSettings}
          style={styles.button}
        />
      )}
    </Panel>
  );
});

const useStyles = themedStyles(colors => ({
  card: { gap: 0, paddingTop: space.xs, backgroundColor: colors.accentTint },
  header: { minHeight: TAP_TARGET, marginRight: -space.sm },
  title: { flex: 1 },
  button: { marginTop: space.md },
}));
