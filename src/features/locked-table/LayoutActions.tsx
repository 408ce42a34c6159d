import Crosshair from 'lucide-react-native/icons/crosshair';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/ui/Button';
import {useAppNavigation, type RouteParams} from '@/features/navigation/routes';
import {useTranslation} from '@/i18n/useTranslation';

/** Try it myself and Analyse, for a row. */
export function LayoutActions({
  layout,
  origin,
}: Pick<RouteParams['Results'], 'layout' | 'origin'>) {
  const t = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        variant="stacked"
        icon={Crosshair}
        label={t('playback.tryMyself')}
        onPress={() => navigation.navigate('PathDetail', {layout, origin})}
      />
      <Button
        variant="primary"
        label={t('common.analyse')}
        onPress={() => navigation.navigate('Results', {layout, origin})}
        style={styles.fill}
      />
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
