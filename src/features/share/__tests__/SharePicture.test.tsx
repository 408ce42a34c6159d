import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native-svg';
import {createTableProfile} from '@/engine/physics/tableProfile';
import {describeInstruction} from '@/engine/skill/describeInstruction';
import {getInstructionText} from '@/i18n/advice/instructionText';
import {LANGUAGES} from '@/i18n/languages';
import {createTranslator} from '@/i18n/translator';
import {LanguageContext} from '@/i18n/useTranslation';
import {estimateTextWidth} from '../fitText';
import {PICTURE_SIZE_POINTS, SharePicture} from '../SharePicture';

const layout = {
  game: '4ball',
  tableSize: 'large',
  cueColor: 'white',
  balls: [
    {id: 'cue', x: 1400, y: 700},
    {id: 'obj1', x: 500, y: 300},
    {id: 'obj2', x: 1330, y: 735},
    {id: 'red2', x: 2300, y: 1100},
  ],
};

/** The longest form of each part of the instruction and of the title. */
const shot = {
  ...describeInstruction(layout, createTableProfile(layout), {
    aim: {kind: 'rail', cushion: 'bottom', points: 81.25},
    tipX: 1,
    tipY: 1.5,
    speed: 0.5,
  }),
  firstBallId: 'red2',
  isCueRaised: true,
  outcome: {kind: 'touchingFoul', x: 1400, y: 700, time: 0},
};

const normalizeText = text => text.replace(/[\s·]+/g, ' ');

test.each(LANGUAGES)(
  'the longest instruction is complete and inside the picture in %s',
  language => {
    render(
      <LanguageContext value={language}>
        <SharePicture layout={layout} shot={shot} />
      </LanguageContext>,
    );
    const lines = screen
      .UNSAFE_getAllByType(Text)
      .map(({props}) => props)
      .filter(({textAnchor}) => !textAnchor);

    expect(normalizeText(lines.map(line => line.children).join(' '))).toContain(
      normalizeText(
        getInstructionText(createTranslator(language), layout, shot),
      ),
    );
    for (const {x, y, fontSize, children} of lines) {
      expect(fontSize).toBeGreaterThanOrEqual(11);
      expect(x + estimateTextWidth(children, fontSize)).toBeLessThan(
        PICTURE_SIZE_POINTS.width,
      );
      expect(y + fontSize / 2).toBeLessThan(PICTURE_SIZE_POINTS.height);
    }
    expect(lines[0].fontWeight).toBe('800');
  },
);
