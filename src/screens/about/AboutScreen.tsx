import ExternalLink from 'lucide-react-native/icons/external-link';
import {View} from 'react-native';
import {BallIcon} from '@/components/diagram/BallIcon';
import {AppText} from '@/components/ui/AppText';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {Section} from '@/components/ui/Section';
import {useTranslation} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';
import {useOpenUrl} from '@/features/external-links/useOpenUrl';
import {LibraryLicenses} from './LibraryLicenses';
import {styles} from './styles';

const FONT_LICENSE = {
  name: 'SIL Open Font License 1.1',
  url: 'https://openfontlicense.org',
};

const FONTS = [
  {name: 'Nunito', copyright: '© 2014 The Nunito Project Authors'},
  {name: 'Pretendard', copyright: '© 2021 Kil Hyung-jin'},
];

export function AboutScreen() {
  const t = useTranslation();
  const {appVersion} = useServices();
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('settings.menu.about')} scrollable>
      <View style={styles.identity}>
        <View style={styles.balls}>
          <BallIcon color="white" size={32} />
          <BallIcon color="yellow" size={32} />
          <BallIcon color="red" size={32} />
        </View>
        <AppText size="display" bold>
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary">
          {t('settings.about.version', {version: appVersion})}
        </AppText>
      </View>
      {(['simulation', 'privacy'] as const).map(topic => (
        <Section key={topic} title={t(`settings.about.${topic}.title`)}>
          <AppText color="textSecondary">
            {t(`settings.about.${topic}.text`)}
          </AppText>
        </Section>
      ))}
      <Section title={t('settings.about.fontLicenses')}>
        {FONTS.map(({name, copyright}) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            description={`${copyright}\n${FONT_LICENSE.name}`}
            trailingIcon={ExternalLink}
            onPress={() => openUrl(FONT_LICENSE.url)}
          />
        ))}
      </Section>
      <LibraryLicenses />
    </Screen>
  );
}
