import {AppText} from '@/components/ui/AppText';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';

export function MyTableScreen() {
  const t = useTranslation();
  return (
    <Screen title={t('myTable.title')} scrollable>
      <AppText>{t('myTable.introduction')}</AppText>
    </Screen>
  );
}
