import type {en} from '../en';

export const handicap: typeof en.handicap = {
  explanation: {
    '3cushion': '최근 경기의 득점과 이닝을 %{maxCount}경기까지 입력하세요.',
    '4ball':
      '최근 경기에서 친 개수와 이닝을 %{maxCount}경기까지 입력하세요. 한 번 득점은 10이 아니라 1개로 계산해요.',
  },
  points: {'3cushion': '득점', '4ball': '친 개수'},
  innings: '이닝',
  rowField: '%{rowNumber}번째 경기: %{field}',
  addRow: '경기 추가',
  removeRow: '%{rowNumber}번째 경기 삭제',
  invalidNumber: '%{min}~%{max}의 정수를 입력하세요.',
  fixErrors: '표시된 칸을 먼저 고쳐 주세요.',
  average: '애버리지',
  koreanHall: '당구장 수지',
  save: '내 수지로 저장',
  saved: '내 수지를 %{handicap}점으로 저장했어요.',
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '입력한 경기는 사라지고, 수지는 바뀌지 않아요.',
    confirm: '나가기',
  },
};
