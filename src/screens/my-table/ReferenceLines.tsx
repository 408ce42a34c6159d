import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '@/components/ui/AppText';
import {Card} from '@/components/ui/Card';
import {
  createReferenceLine,
  REFERENCE_CONTACT_INDEX,
} from '@/engine/calibration/compareTables';
import {
  createTableProfile,
  type TableProfile,
} from '@/engine/physics/tableProfile';
import type {TableSetup} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';
import {useTheme} from '@/theme/theme';
import {ShotDiagram, ShotLine} from './ShotDiagram';
import {useStyles} from './styles';

interface ReferenceLinesProps {
  setup: TableSetup;
  profile: TableProfile;
}

/** The 50 − 30 line on the standard table and on the table of `profile`, with a legend. */
export function ReferenceLines({setup, profile}: ReferenceLinesProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {balls} = useTheme().colors.table;
  const {layout, shot} = createReferenceLine(setup);
  const lines = [
    {
      label: t('myTable.result.standardLine'),
      profile: createTableProfile(setup),
      paint: {stroke: balls.white.trail, strokeDasharray: '3 5'},
    },
    {
      label: t('myTable.result.calibratedLine'),
      profile,
      paint: {stroke: balls.yellow.trail},
    },
  ];
  return (
    <Card>
      <AppText role="heading" size="small" bold>
        {t('myTable.result.referenceLine')}
      </AppText>
      <ShotDiagram layout={layout}>
        {lines.map(line => (
          <ShotLine
            key={line.label}
            layout={layout}
            shot={shot}
            profile={line.profile}
            lastContactIndex={REFERENCE_CONTACT_INDEX}
            variant="route"
            {...line.paint}
          />
        ))}
      </ShotDiagram>
      <View>
        {lines.map(({label, paint}) => (
          <View key={label} style={styles.row}>
            <Svg width={28} height={4}>
              <Path d="M0 2H28" strokeWidth={2} {...paint} />
            </Svg>
            <AppText size="small" color="textSecondary" style={styles.fill}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
