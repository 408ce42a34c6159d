import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Touchable} from '@/components/ui/Touchable';
import type {Banner} from '@/domain/promotions';
import {useTranslation} from '@/i18n/useTranslation';
import {PromotionIcon} from '@/components/PromotionIcon';
import {useOpenUrl} from '../external-links/useOpenUrl';
import {useStyles} from './styles';
import {useBannerViewModel} from './useBannerViewModel';

function BannerLink({text, url, icon}: Banner) {
  const t = useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.banner}>
      {icon !== null && <PromotionIcon uri={icon} />}
      <AppText size="small" compact numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <AppText size="caption" color="textSecondary" bold compact>
        {t('share.advertisement')}
      </AppText>
    </Touchable>
  );
}

/** Puts the advertisement banner below a screen's content. */
export function BannerLayout({children}: {children: ReactNode}) {
  const styles = useStyles();
  const {banner, isCollapsed, touchHandlers} = useBannerViewModel();
  return (
    <View style={styles.column} {...touchHandlers}>
      <View style={styles.content}>{children}</View>
      {!isCollapsed && (
        <View testID="banner" style={styles.slot}>
          {banner && <BannerLink {...banner} />}
        </View>
      )}
    </View>
  );
}
