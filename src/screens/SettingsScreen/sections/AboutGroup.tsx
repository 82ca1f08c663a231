import { useNavigation } from '@react-navigation/native';
import packageJson from '../../../../package.json';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';

const CONTENT_NOTICE =
  'Fourleaf’s quests, guides and articles were written by an AI model, and no clinician has reviewed them. The app makes no diagnosis and doesn’t replace professional care.';

export function AboutGroup() {
  const navigation = useNavigation();
  return (
    <RowGroup label="About" footnote={CONTENT_NOTICE}>
      <ListRow
        testID="open-privacy"
        icon="shield-lock-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Privacy')}
      >
        <Icon name="chevron-right" />
      </ListRow>
      <ListRow
        testID="open-licences"
        icon="file-document-outline"
        title="Licences"
        onPress={() => navigation.navigate('Licences')}
      >
        <Icon name="chevron-right" />
      </ListRow>
      <ListRow testID="version" icon="information-outline" title="Version">
        <AppText variant="label" color="secondaryText">
          {packageJson.version}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}
