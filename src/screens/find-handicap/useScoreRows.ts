import {useState} from 'react';
import {
  MAX_SCORE_COUNT,
  parseScoreText,
  type GameScore,
  type ScoreField,
  type ScoreText,
} from '@/domain/handicap/gameScore';

const INITIAL_ROW_COUNT = 3;

interface Row extends ScoreText {
  key: number;
}

function createRow(key: number, score?: GameScore): Row {
  return {
    key,
    points: String(score?.points ?? ''),
    innings: String(score?.innings ?? ''),
  };
}

/** The typed rows of the form, with their scores and errors. */
export function useScoreRows(initialScores: readonly GameScore[]) {
  const [rows, setRows] = useState(() =>
    Array.from(
      {length: initialScores.length || INITIAL_ROW_COUNT},
      (_, index) => createRow(index, initialScores[index]),
    ),
  );
  const [isEdited, setIsEdited] = useState(false);
  // Blank fields of the active row are not reported as errors.
  const [activeRowKey, setActiveRowKey] = useState<number | null>(null);

  const parsedRows = rows.map(row => ({...row, ...parseScoreText(row)}));

  return {
    rows: parsedRows.map(row => ({
      ...row,
      errorFields: row.invalidFields.filter(
        field => row.key !== activeRowKey || row[field].trim(),
      ),
    })),
    scores: parsedRows.flatMap(({score}) => score ?? []),
    isValid: parsedRows.every(row => row.invalidFields.length === 0),
    isEdited,
    canAddRow: rows.length < MAX_SCORE_COUNT,
    addRow: () => setRows([...rows, createRow(rows[rows.length - 1].key + 1)]),
    removeRow(key: number) {
      setRows(
        rows.length > 1
          ? rows.filter(row => row.key !== key)
          : [createRow(key)],
      );
      setIsEdited(true);
    },
    changeField(key: number, field: ScoreField, text: string) {
      setRows(
        rows.map(row => (row.key === key ? {...row, [field]: text} : row)),
      );
      setActiveRowKey(key);
      setIsEdited(true);
    },
    showAllErrors: () => setActiveRowKey(null),
  };
}
