import {BallPositionList} from '@/components/BallPositionList';
import {AppText} from '@/components/ui/AppText';
import {Screen} from '@/components/ui/Screen';
import {Touchable} from '@/components/ui/Touchable';
import {useGoBack} from '@/components/ui/useGoBack';
import {getPathTitle} from '@/i18n/advice/describePath';
import {useTranslation} from '@/i18n/useTranslation';
import type {ScreenProps} from '@/features/navigation/routes';
import {PathAdvice} from './PathAdvice';
import {SessionPanel} from './SessionPanel';
import {useStyles} from './styles';

export function PracticeScreen({route: {params}}: ScreenProps<'Practice'>) {
  const t = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const {layout, path} = params;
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
      footer={<SessionPanel {...params} />}>
      <PathAdvice layout={layout} path={path} />
      <BallPositionList layout={layout} />
    </Screen>
  );
}
