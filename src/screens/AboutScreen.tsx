import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet, View } from 'react-native';
import { description, version } from '../../package.json';
import AppMark from '../components/about/AppMark';
import PrivacyFacts from '../components/about/PrivacyFacts';
import { AppText, Group, Page, Row } from '../components/ui';
import { space } from '../theme';

interface Props {
  onBack: () => void;
  onLicences: () => void;
}

export default function AboutScreen({ onBack, onLicences }: Props) {
  return (
    <Page title="About" onBack={onBack}>
      <View style={styles.identity}>
        <AppMark />
        <View>
          <AppText role="heading" variant="display" centred>
            Wayword
          </AppText>
          <AppText variant="small" tone="secondary" centred selectable>
            Version {version}
          </AppText>
        </View>
        <AppText centred>{description}</AppText>
      </View>
      <PrivacyFacts />
      <Group caption="Open source">
        <Row
          glyph={ScrollText}
          label="Licences"
          description="Models, typeface and libraries"
          onPress={onLicences}
        />
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.md, padding: space.lg },
});
