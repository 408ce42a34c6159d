import {AppText} from '@/components/ui/AppText';
import {Screen} from '@/components/ui/Screen';
import {Touchable} from '@/components/ui/Touchable';
import {useGoBack} from '@/components/ui/useGoBack';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import {NewDailyLayoutNotice} from '@/features/daily/NewDailyLayoutNotice';
import type {ScreenProps} from '@/features/navigation/routes';
import {DrillProgressRow} from './DrillProgressRow';
import {PathAdvice} from './PathAdvice';
import {SessionPanel} from './SessionPanel';
import {useStyles} from './styles';
import {UntaughtPathNotice} from './UntaughtPathNotice';

export function PracticeScreen({route: {params}}: ScreenProps<'Practice'>) {
  const t = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const {layout, origin, path} = params;
  return (
    <Screen
      title={getPathTitle(t, path)}
      rightAction={
        <Touchable onPress={goBack} style={styles.endButton}>
          <AppText color="accentText" bold compact>
            {t('practice.end')}
          </AppText>
        </Touchable>
      }
      scrollable
      footer={
        <>
          {origin.source === 'drill' && (
            <DrillProgressRow problemId={origin.problemId} />
          )}
          <SessionPanel {...params} />
        </>
      }>
      <NewDailyLayoutNotice origin={origin} />
      <UntaughtPathNotice {...params} />
      <PathAdvice layout={layout} path={path} />
    </Screen>
  );
}
