import type {en} from '../en';

export const storage: typeof en.storage = {
  readFailed:
    '저장된 데이터 일부를 읽지 못했어요. 그 데이터는 그대로 두고, 새 기록은 따로 저장해요.',
  newerVersion:
    '더 새로운 버전에서 저장한 데이터가 있어요. 앱을 업데이트하면 볼 수 있어요.',
  writeFailed: '기기에 저장하지 못했어요. 다시 시도하고 있어요…',
};
