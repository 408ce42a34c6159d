import type {en} from '../en';

export const table: typeof en.table = {
  menu: '메뉴',
  photo: '사진',
  myBall: '내 공',
  swapCueBall: '내 공: %{ball}',
  handicap: '수지 %{handicap}',
  placeBalls: '공 놓기',
  placeBallsMessage: '공을 모두 초구 위치로 되돌려요.',
  opened: {
    close: '내 당구대로 가기',
    savedLayout: '저장한 배치',
    editedName: '%{name} (수정됨)',
    setupNote: '이 배치만 바뀌고, 내 당구대는 그대로예요.',
    resetMessage: '배치를 처음 열었을 때로 되돌려요.',
  },
  zoomOut: '미니맵. 전체 보기',
  checkPosition: '위치 확인',
  checkPositionsHint: '위치가 다른 공은 끌어서 옮기세요.',
  confirmPositions: '맞아요',
  moveHint: '공을 조금씩 옮기는 버튼을 열어요',
  move: {left: '왼쪽으로', up: '위로', down: '아래로', right: '오른쪽으로'},
  stepSize: '이동 간격',
  step: {fine: '0.5 mm', point: '0.1포인트', diamond: '1포인트'},
  rejection: {
    offTable: '공은 당구대 안에 놓아 주세요.',
    onBall: '공끼리 겹칠 수 없어요.',
  },
};
