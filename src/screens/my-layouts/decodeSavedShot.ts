import type {SavedLayout} from '@/data/layouts/layoutRecords';
import {decodeShareCode} from '@/domain/share/shareCode';
import type {SharedShot} from '@/domain/share/shotCode';

export function decodeSavedShot({
  shareCode = '',
}: SavedLayout): SharedShot | undefined {
  const share = decodeShareCode(shareCode);
  return 'error' in share ? undefined : share.shot;
}
