import ExternalLink from 'lucide-react-native/icons/external-link';
import {Fragment} from 'react';
import {AppText} from '@/components/ui/AppText';
import {ListRow} from '@/components/ui/ListRow';
import {Section} from '@/components/ui/Section';
import {useOpenUrl} from '@/features/external-links/useOpenUrl';
import {useTranslation} from '@/i18n/useTranslation';
import licenseCredits from './licenseCredits.json';

const LICENSES = Object.entries(licenseCredits)
  .map(([licenseId, copyrights]) => ({
    licenseId,
    credits: Object.entries(copyrights),
  }))
  .sort((first, second) => first.credits.length - second.credits.length);

export function LibraryLicenses() {
  const t = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Section title={t('settings.about.libraryLicenses')}>
      <AppText color="textSecondary">
        {t('settings.about.librarySources')}
      </AppText>
      {LICENSES.map(({licenseId, credits}) => (
        <Fragment key={licenseId}>
          <ListRow
            role="link"
            title={licenseId}
            trailingIcon={ExternalLink}
            onPress={() =>
              openUrl(`https://spdx.org/licenses/${licenseId}.html`)
            }
          />
          {credits.map(([packageName, copyright]) => (
            <AppText key={packageName} size="small" color="textSecondary">
              {copyright ? `${packageName} · ${copyright}` : packageName}
            </AppText>
          ))}
        </Fragment>
      ))}
    </Section>
  );
}
