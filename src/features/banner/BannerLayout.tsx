import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Touchable} from '@/components/ui/Touchable';
import {useTapGuard} from '@/components/ui/useTapGuard';
import type {Banner} from '@/domain/promotions';
import {useTranslation} from '@/i18n/useTranslation';
import {PromotionIcon} from '@/components/PromotionIcon';
import {useOpenUrl} from '../external-links/useOpenUrl';
import {useStyles} from './styles';
import {useBannerViewModel} from './useBannerViewModel';
import {useHasElapsed} from './useHasElapsed';

/** The banner can appear where buttons were, so it ignores a tap that was aimed at one of them. */
const ACTIVATION_DELAY_MILLISECONDS = 1000;

function BannerLink({text, url, icon}: Banner) {
  const t = useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  useTapGuard();
  const isActive = useHasElapsed(ACTIVATION_DELAY_MILLISECONDS);
  return (
    <Touchable
      role="link"
      onPress={() => isActive && openUrl(url)}
      style={styles.banner}>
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

/** Renders the advertisement banner below a screen's content. */
export function BannerLayout({children}: {children: ReactNode}) {
  const styles = useStyles();
  const {banner, isCollapsed, touchHandlers} = useBannerViewModel();
  return (
    <View style={styles.column} {...touchHandlers}>
      <View style={styles.content}>{children}</View>
      {!isCollapsed && (
        <View testID={banner ? 'banner' : undefined} style={styles.slot}>
          {banner && <BannerLink {...banner} />}
        </View>
      )}
    </View>
  );
}
