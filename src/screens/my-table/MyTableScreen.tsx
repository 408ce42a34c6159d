import {useMemo, useState} from 'react';
import {useTapGuard} from '@/components/ui/useTapGuard';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {selectTableProfileRecord} from '@/data/table-profiles/tableProfilesSlice';
import type {ScreenProps} from '@/features/navigation/routes';
import {Calibration} from './Calibration';
import {CalibrationIntroduction} from './CalibrationIntroduction';
import {CalibrationResult} from './CalibrationResult';

export function MyTableScreen({route}: ScreenProps<'MyTable'>) {
  const {tableSize} = route.params;
  const game = useAppSelector(state => selectSettings(state).game);
  const setup = useMemo(() => ({game, tableSize}), [game, tableSize]);
  const record = useAppSelector(state =>
    selectTableProfileRecord(state, tableSize),
  );
  const [isCalibrating, setIsCalibrating] = useState(false);
  const startCalibration = () => setIsCalibrating(true);
  useTapGuard(isCalibrating);

  if (isCalibrating) {
    return <Calibration setup={setup} onEnd={() => setIsCalibrating(false)} />;
  }
  return record ? (
    <CalibrationResult
      setup={setup}
      factors={record.factors}
      onRedo={startCalibration}
    />
  ) : (
    <CalibrationIntroduction setup={setup} onStart={startCalibration} />
  );
}
