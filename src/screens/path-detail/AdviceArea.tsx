import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {AdjustPanel} from '@/components/adjust/AdjustPanel';
import {AdviceCard} from '@/components/advice/AdviceCard';
import {AdviceText} from '@/components/advice/AdviceText';
import {Scrubber} from '@/components/playback/Scrubber';
import {useAnnouncement} from '@/components/ui/useAnnouncement';
import {describeCorrection} from '@/i18n/advice/describeCorrection';
import {useTranslation} from '@/i18n/useTranslation';
import {MissesCard} from './Misses';
import {PathActions} from './PathActions';
import {useStyles} from './styles';
import type {PathDetailViewModel} from './usePathDetailViewModel';

interface AdviceAreaProps {
  viewModel: PathDetailViewModel;
  /** Present when the pictures are not beside the table. */
  pictures?: ReactNode;
}

/** The area under the table: the advice or the misses above the timeline, or else the open control. */
export function AdviceArea({viewModel, pictures}: AdviceAreaProps) {
  const t = useTranslation();
  const styles = useStyles();
  const {
    layout,
    shot,
    editor,
    controlName,
    scoringWindow,
    isTrial,
    isConcealed,
  } = viewModel;
  const {correction} = editor;
  const correctionText =
    correction &&
    describeCorrection(t, correction.missedShot, correction.correctedShot);
  useAnnouncement(correctionText);

  if (controlName) {
    return (
      <AdjustPanel
        layout={layout}
        editor={editor}
        controlName={controlName}
        onControlChange={viewModel.openControl}
        correctionText={correctionText}
        hasTabs={Boolean(pictures)}
        isTrial={isTrial}
        isConcealed={isConcealed}
      />
    );
  }
  const actions = <PathActions viewModel={viewModel} />;
  return (
    <>
      <ScrollView
        tabIndex={0}
        style={styles.fill}
        contentContainerStyle={styles.adviceContent}>
        {scoringWindow ? (
          <MissesCard viewModel={viewModel} scoringWindow={scoringWindow} />
        ) : (
          <>
            {pictures}
            <AdviceCard
              layout={layout}
              path={shot}
              isConcealed={isConcealed}
              style={pictures ? styles.compactAdviceCard : styles.adviceCard}>
              {correctionText && (
                <AdviceText size="small">{correctionText}</AdviceText>
              )}
            </AdviceCard>
          </>
        )}
        {pictures && actions}
      </ScrollView>
      {!pictures && actions}
      <Scrubber playback={viewModel.playback} isConcealed={isConcealed} />
    </>
  );
}
