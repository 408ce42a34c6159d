import path from 'node:path';
import sharp from 'sharp';
import {median} from 'simple-statistics';
import {BALL_RADIUS_MM, TABLE_DIMENSIONS_MM} from '@/engine/table/dimensions';
import {detectBalls} from '@/vision/detectBalls';
import {parseRequest} from '../engine/parseRequest';
import {scalePhoto} from '../photo/scalePhoto';
import {formatFraction} from './format';
import {
  measureLayoutError,
  photoLabelSchema,
  type PhotoLabel,
} from './photoLabels';
import {PHOTO_VARIANTS, type PhotoVariant} from './photoVariants';
import {readJsonLines} from '../datasets/readRecords';

const MAX_CORRECT_ERROR_MM = 2 * BALL_RADIUS_MM['3cushion'];

interface PhotoOutcome {
  label: PhotoLabel;
  /** Null when the photo was rejected. */
  error: number | null;
}

async function evaluatePhoto(
  photoDirectory: string,
  label: PhotoLabel,
  variant?: PhotoVariant,
): Promise<PhotoOutcome> {
  const filePath = path.join(photoDirectory, label.file);
  const image = await variant?.transform(sharp(filePath, {autoOrient: true}));
  const result = detectBalls({
    imageBase64: await scalePhoto(
      image
        ? await image
            .jpeg({quality: 100, chromaSubsampling: '4:4:4'})
            .toBuffer()
        : filePath,
    ),
    game: label.game,
    tableSize: 'large',
  });
  if ('error' in result) {
    return {label, error: null};
  }
  const balls = result.balls.map(ball =>
    variant?.isMirrored
      ? {...ball, y: TABLE_DIMENSIONS_MM.large.width - ball.y}
      : ball,
  );
  return {label, error: measureLayoutError(balls, label)};
}

function isCorrect({error}: PhotoOutcome): boolean {
  return error !== null && error <= MAX_CORRECT_ERROR_MM;
}

function isRejected({error}: PhotoOutcome): boolean {
  return error === null;
}

function formatFiles(outcomes: PhotoOutcome[]): string {
  const files = outcomes.map(({label}) => label.file);
  return files.length > 0 ? `${files.length} (${files.join(', ')})` : '0';
}

function formatOutcomes(outcomes: PhotoOutcome[]): string {
  const withBalls = outcomes.filter(({label}) => label.balls.length > 0);
  const withoutBalls = outcomes.filter(({label}) => label.balls.length === 0);
  const errors = withBalls.filter(isCorrect).flatMap(({error}) => error ?? []);
  return [
    `correct ${formatFraction(withBalls, isCorrect)}`,
    `rejected ${formatFiles(withBalls.filter(isRejected))}`,
    `wrong ${formatFiles(outcomes.filter(outcome => !isCorrect(outcome) && !isRejected(outcome)))}`,
    ...(errors.length > 0
      ? [
          `worst ball median ${median(errors).toFixed(0)} mm, maximum ${Math.max(...errors).toFixed(0)} mm`,
        ]
      : []),
    `without balls rejected ${formatFraction(withoutBalls, isRejected)}`,
  ].join('; ');
}

/** Prints the accuracy on the labelled photos at the picker's size, as they are and in each variant. */
export async function evaluatePhotos(dataDirectory: string): Promise<void> {
  const photoDirectory = path.join(dataDirectory, 'photos');
  const labels = await readJsonLines(
    path.join(photoDirectory, 'labels.jsonl'),
    record => parseRequest(photoLabelSchema, record),
  );
  for (const variant of [undefined, ...PHOTO_VARIANTS]) {
    const outcomes: PhotoOutcome[] = [];
    for (const label of labels) {
      outcomes.push(await evaluatePhoto(photoDirectory, label, variant));
    }
    console.log(
      `Photos${variant ? `, ${variant.name}` : ''}: ${formatOutcomes(outcomes)}`,
    );
  }
}
