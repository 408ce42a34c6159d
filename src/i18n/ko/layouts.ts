import type {en} from '../en';

const attemptCount = '%{count}회 시도';
const messageWithAttempts =
  '‘%{title}’ 배치와 연습 기록 %{count}회가 삭제되며 되돌릴 수 없어요. 연속 일수와 연습 문제의 별은 그대로예요.';

export const layouts: typeof en.layouts = {
  save: '배치 저장',
  saved: '내 배치에 저장했어요.',
  alreadySaved: '이미 내 배치에 있어요. 이름을 바꿀 수 있어요.',
  name: '이름 (선택)',
  nameTooLong: '%{maxLength}자 이내로 입력하세요.',
  rename: '이름 바꾸기',
  renameLayout: '%{title} 이름 바꾸기',
  deleteLayout: '%{title} 삭제',
  attemptCount: {one: attemptCount, other: attemptCount},
  deletion: {
    title: '이 배치를 삭제할까요?',
    message: '‘%{title}’ 배치가 삭제되며 되돌릴 수 없어요.',
    messageWithAttempts: {one: messageWithAttempts, other: messageWithAttempts},
  },
  empty: {
    title: '저장한 배치가 없어요',
    message:
      '당구대 위의 책갈피를 누르면 배치가 저장돼요. 연습한 배치도 여기에 모여요.',
    action: '당구대로 가기',
  },
};
