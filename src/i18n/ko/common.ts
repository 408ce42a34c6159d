import type {en} from '../en';

export const common: typeof en.common = {
  appName: 'Caromline',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  save: '저장',
  open: '열기',
  delete: '삭제',
  retry: '다시 시도',
  done: '완료',
  analyse: '길 찾기',
  share: '공유',
  openDeviceSettings: '기기 설정 열기',
  game: {'3cushion': '3쿠션', '4ball': '4구'},
  tableSize: {small: '중대', medium: '국제식 중대', large: '대대'},
  ball: {white: '흰 공', yellow: '노란 공', red: '빨간 공'},
  edgeNumbers: '장쿠션 %{long} · 단쿠션 %{short}',
  edgeNumberNames: '장쿠션 · 단쿠션',
  crash: {
    title: '문제가 생겼어요',
    message: '당구대, 저장한 배치, 연습 기록은 그대로 있어요.',
    action: '당구대로 돌아가기',
  },
};
