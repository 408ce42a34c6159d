import {tableLayoutSchema} from '@/domain/tableLayoutSchema';
import type {TableLayout} from '@/engine/table/types';
import {validateLayout} from '@/engine/table/validateLayout';
import {parseRequest} from './parseRequest';

/** Reads the layout fields of a request or data record. */
export function parseLayout(request: unknown): TableLayout {
  const layout = parseRequest(tableLayoutSchema, request);
  validateLayout(layout);
  return layout;
}
