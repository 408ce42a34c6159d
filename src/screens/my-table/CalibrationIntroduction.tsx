import {View} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Button} from '@/components/ui/Button';
import {Screen} from '@/components/ui/Screen';
import {Section} from '@/components/ui/Section';
import {createTestShots} from '@/engine/calibration/testShots';
import {createTableProfile} from '@/engine/physics/tableProfile';
import type {TableSetup} from '@/engine/table/types';
import {useTableStatusText} from '@/features/table-notice/useTableStatusText';
import {useTranslation} from '@/i18n/useTranslation';
import {ShotDiagram, ShotLine} from './ShotDiagram';
import {useStyles} from './styles';

interface CalibrationIntroductionProps {
  setup: TableSetup;
  onStart: () => void;
}

export function CalibrationIntroduction({
  setup,
  onStart,
}: CalibrationIntroductionProps) {
  const t = useTranslation();
  const styles = useStyles();
  const statusText = useTableStatusText(setup.tableSize);
  const profile = createTableProfile(setup);
  return (
    <Screen
      title={t('myTable.title')}
      scrollable
      footer={
        <Button
          variant="primary"
          label={t('myTable.introduction.start')}
          onPress={onStart}
        />
      }>
      <AppText size="small" color="textSecondary" centered>
        {statusText}
      </AppText>
      <Section title={t('myTable.introduction.title')}>
        <AppText>{t('myTable.introduction.steps')}</AppText>
        <AppText>{t('myTable.introduction.effect')}</AppText>
      </Section>
      <View style={styles.grid}>
        {createTestShots(setup).map(({name, layout, shot, markedIndices}) => (
          <View key={name} style={styles.gridCell}>
            <ShotDiagram layout={layout}>
              <ShotLine
                layout={layout}
                shot={shot}
                profile={profile}
                lastContactIndex={Math.max(...markedIndices)}
                variant="thin"
              />
            </ShotDiagram>
            <AppText size="small" color="textSecondary" centered>
              {t(`myTable.shotName.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Screen>
  );
}
