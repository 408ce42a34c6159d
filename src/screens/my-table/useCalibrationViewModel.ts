import {useMemo, useState} from 'react';
import {useToast} from '@/components/ui/Toast';
import {useAppDispatch} from '@/data/hooks';
import {tableProfileSaved} from '@/data/table-profiles/tableProfilesSlice';
import type {PlayerLayout} from '@/domain/layout';
import type {CushionPoint} from '@/engine/calibration/cushionPoints';
import {fitTable} from '@/engine/calibration/fitTable';
import {
  createTestShots,
  getExpectedPoints,
} from '@/engine/calibration/testShots';
import {getPlainScale} from '@/engine/notation/railScale';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {describeInstruction} from '@/engine/skill/describeInstruction';
import type {TableSetup} from '@/engine/table/types';
import {useTranslation} from '@/i18n/useTranslation';

interface Step {
  shotIndex: number;
  phase: 'play' | 'mark';
}

/** The test shots as they run on the standard table, where the markers start. */
function describeTestShots(setup: TableSetup) {
  const profile = createTableProfile(setup);
  return createTestShots(setup).map(testShot => {
    const layout: PlayerLayout = {...testShot.layout, cueColor: 'white'};
    return {
      ...testShot,
      layout,
      path: {
        ...describeInstruction(layout, profile, testShot.instruction),
        // The ball and the markers use edge numbers, which five-and-half scales would replace.
        diamonds: undefined,
        railScale: getPlainScale(layout, testShot.instruction.aim),
      },
      expectedPoints: getExpectedPoints(testShot, profile),
    };
  });
}

export type DescribedTestShot = ReturnType<typeof describeTestShots>[number];

/** Nothing is stored until the markers of all shots have been fitted. */
export function useCalibrationViewModel(setup: TableSetup, onEnd: () => void) {
  const t = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const testShots = useMemo(() => describeTestShots(setup), [setup]);
  const [{shotIndex, phase}, setStep] = useState<Step>({
    shotIndex: 0,
    phase: 'play',
  });
  const [entries, setEntries] = useState(() =>
    testShots.map(({expectedPoints}) => ({
      markers: expectedPoints,
      isConfirmed: false,
    })),
  );
  const [rejectedIndex, setRejectedIndex] = useState<number>();
  const isRejected = shotIndex === rejectedIndex;
  const isLastShot = isRejected || shotIndex === testShots.length - 1;

  function updateEntry(changes: Partial<(typeof entries)[number]>) {
    const updatedEntries = entries.map((entry, index) =>
      index === shotIndex ? {...entry, ...changes} : entry,
    );
    setEntries(updatedEntries);
    return updatedEntries;
  }

  function finishCalibration(observedPoints: CushionPoint[][]) {
    if (observedPoints.flat().length === 0) {
      showToast(t('myTable.allSkipped'));
      onEnd();
      return;
    }
    const fit = fitTable(setup, observedPoints);
    if (fit.kind === 'rejected') {
      setRejectedIndex(fit.shotIndex);
      setStep({shotIndex: fit.shotIndex, phase: 'mark'});
      return;
    }
    dispatch(
      tableProfileSaved({
        id: setup.tableSize,
        factors: fit.factors,
        calibratedAt: new Date().toISOString(),
      }),
    );
    onEnd();
  }

  function completeShot(isConfirmed: boolean) {
    const updatedEntries = updateEntry({isConfirmed});
    if (isLastShot) {
      finishCalibration(
        updatedEntries.map(entry => (entry.isConfirmed ? entry.markers : [])),
      );
    } else {
      setStep({shotIndex: shotIndex + 1, phase: 'play'});
    }
  }

  return {
    testShot: testShots[shotIndex],
    shotIndex,
    shotCount: testShots.length,
    phase,
    markers: entries[shotIndex].markers,
    isRejected,
    isLastShot,
    hasPreviousStep: shotIndex > 0 || phase === 'mark',
    hasUnsavedInput: entries.some(
      ({markers, isConfirmed}, index) =>
        isConfirmed || markers !== testShots[index].expectedPoints,
    ),
    setMarkers(markers: CushionPoint[]) {
      updateEntry({markers});
    },
    showMarkers: () => setStep({shotIndex, phase: 'mark'}),
    showPreviousStep: () =>
      setStep(
        phase === 'mark'
          ? {shotIndex, phase: 'play'}
          : {
              shotIndex: shotIndex - 1,
              phase: entries[shotIndex - 1].isConfirmed ? 'mark' : 'play',
            },
      ),
    confirmMarkers: () => completeShot(true),
    skipShot: () => completeShot(false),
  };
}
